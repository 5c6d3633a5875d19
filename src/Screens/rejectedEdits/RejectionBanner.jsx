import Banner from "../../Components/Banner";
import FreeText from "../../Components/privacy/FreeText";

/** The server's reason, at the top of a form that corrects `mutation`. */
const RejectionBanner = ({ mutation }) => (
    <Banner
        tone="danger"
        title="We couldn’t save this"
        message={<FreeText text={mutation.error.message} />}
    />
);

export default RejectionBanner;
