import AlertsButton from "../../Screens/alerts/AlertsButton";
import ScannerButton from "../../Screens/scanner/ScannerButton";
import PrivacyButton from "../privacy/PrivacyButton";

/** The app bar buttons of every screen that the drawer lists. */
const TopLevelActions = () => (
    <>
        <ScannerButton />
        <PrivacyButton />
        <AlertsButton />
    </>
);

export default TopLevelActions;
