import Users from "lucide-react-native/icons/users";

import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Toggle from "../../Components/Toggle";

const TITLE = "Let packers open it";

const PackerAccessRow = ({ isShared, onChange }) => (
    <ListRow
        isMultiline
        leading={<IconTile icon={Users} tone="pending" />}
        title={TITLE}
        subtitle="Marketplace labels can show your sale price."
        trailing={<Toggle label={TITLE} isOn={isShared} onChange={onChange} />}
    />
);

export default PackerAccessRow;
