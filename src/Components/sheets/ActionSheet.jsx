import { StyleSheet, View } from "react-native";
import IconTile from "../IconTile";
import ListRow from "../ListRow";
import Sheet from "./Sheet";

/** Each of `actions` is { label, icon, onPress, detail?, isDestructive? }, or false to omit it. */
const ActionSheet = ({ actions, onClose, ...sheetProps }) => (
    <Sheet onClose={onClose} {...sheetProps}>
        <View style={styles.rows}>
            {actions
                .filter(Boolean)
                .map(({ label, icon, detail, isDestructive, onPress }) => (
                    <ListRow
                        key={label}
                        isDense
                        hasChevron={false}
                        leading={
                            <IconTile
                                icon={icon}
                                tone={isDestructive ? "danger" : "info"}
                                size={36}
                            />
                        }
                        title={label}
                        titleColor={isDestructive ? "danger" : "text"}
                        subtitle={detail}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
        </View>
    </Sheet>
);

export default ActionSheet;

const styles = StyleSheet.create({
    rows: { marginHorizontal: -10 },
});
