import { StyleSheet, useWindowDimensions, View } from "react-native";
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
            isDense={!rowProps.subtitle}
            isMultiline
            leading={
                <View style={styles.icon}>
                    <IconTile icon={icon} tone={tone} size={32} />
                </View>
            }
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

const styles = StyleSheet.create({
    // The width of a full-size tile, so that the title starts at the divider's inset.
    icon: { alignItems: "center", width: 40 },
});
