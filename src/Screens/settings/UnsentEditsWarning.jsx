import Banner from "../../Components/Banner";
import { formatCount } from "../../Domain/text";

const UnsentEditsWarning = ({ editCount, teamName }) =>
    editCount > 0 && (
        <Banner
            tone="warning"
            title={`${formatCount(editCount, "edit")} will be lost`}
            message={`Your latest work in ${teamName} is only on this phone. Sync that team first to keep it.`}
        />
    );

export default UnsentEditsWarning;
