import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/tokens";

/** Lays buttons side by side, or on several lines where they do not fit. */
const ButtonRow = ({ children }) => (
    <View style={styles.row}>
        {Children.map(
            children,
            child => child && <View style={styles.cell}>{child}</View>,
        )}
    </View>
);

export default ButtonRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    cell: { flexGrow: 1, minWidth: 130 },
});
