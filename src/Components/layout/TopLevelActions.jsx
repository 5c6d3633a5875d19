import PrivacyButton from "../privacy/PrivacyButton";

/** The app bar buttons of every screen that the drawer lists. */
const TopLevelActions = () => (
    <>
        <PrivacyButton />
    </>
);

export default TopLevelActions;
