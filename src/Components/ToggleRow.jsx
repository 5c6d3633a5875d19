import ListRow from "./ListRow";
import Toggle from "./Toggle";

/** A `Row` whose `title` also labels its switch. It takes that row's props. */
const ToggleRow = ({ Row = ListRow, title, isOn, onChange, ...rowProps }) => (
    <Row
        isMultiline
        title={title}
        trailing={<Toggle label={title} isOn={isOn} onChange={onChange} />}
        {...rowProps}
    />
);

export default ToggleRow;
