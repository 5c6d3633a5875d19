import { useWindowDimensions } from "react-native";
import AppText from "../../Components/AppText";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";

const MAX_VALUE_WIDTH_RATIO = 0.34;

/** A ListRow with an icon. With a `value`, it shows that text and a chevron. */
const SettingsRow = ({ icon, tone, value, ...rowProps }) => {
    const { width } = useWindowDimensions();
    const hasValue = Boolean(value);
    return (
        <ListRow
            isDense
            isMultiline
            leading={<IconTile icon={icon} tone={tone} size={32} />}
            trailing={
                hasValue && (
                    <AppText
                        variant="label"
                        color="textSecondary"
                        numberOfLines={1}
                        style={{ maxWidth: width * MAX_VALUE_WIDTH_RATIO }}
                    >
                        {value}
                    </AppText>
                )
            }
            hasChevron={hasValue && Boolean(rowProps.onPress)}
            {...rowProps}
        />
    );
};

export default SettingsRow;
