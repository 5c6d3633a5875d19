import Check from "lucide-react-native/icons/check";

import Banner from "../../Components/Banner";
import { openRoute } from "../../Routes/navigation";

/** A teammate, or a request that timed out, can label a sale while its form is open. */
const ExistingLabelBanner = ({ labelId }) => (
    <Banner
        tone="success"
        icon={Check}
        title="This sale has a label"
        action={{
            label: "Open",
            onPress: () => openRoute("LabelDetail", { labelId }),
        }}
    />
);

export default ExistingLabelBanner;
