import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/tokens";

/** Lays fields side by side. `widthRatios` defaults to equal widths. */
const FieldRow = ({ widthRatios = [], children }) => (
    <View style={styles.row}>
        {Children.map(children, (child, index) => (
            <View style={{ flex: widthRatios[index] ?? 1 }}>{child}</View>
        ))}
    </View>
);

export default FieldRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md },
});
