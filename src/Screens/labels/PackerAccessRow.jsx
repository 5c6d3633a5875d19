import Users from "lucide-react-native/icons/users";

import IconTile from "../../Components/IconTile";
import ToggleRow from "../../Components/ToggleRow";

const PackerAccessRow = ({ isShared, onChange }) => (
    <ToggleRow
        leading={<IconTile icon={Users} tone="pending" />}
        title="Let packers open it"
        subtitle="Marketplace labels can show your sale price."
        isOn={isShared}
        onChange={onChange}
    />
);

export default PackerAccessRow;
