import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/tokens";
import AppText from "./AppText";

/** A line of a breakdown: `label` at the left, and the value in `children` at the right. */
const DetailRow = ({ leading, label, isTotal = false, children }) => (
    <View style={styles.row}>
        {leading}
        <AppText
            weight={isTotal ? "semiBold" : "regular"}
            color={isTotal ? "text" : "textSecondary"}
            style={styles.label}
        >
            {label}
        </AppText>
        <AppText
            variant={isTotal ? "heading" : "body"}
            weight={isTotal ? "semiBold" : "medium"}
            align="right"
            style={styles.value}
        >
            {children}
        </AppText>
    </View>
);

export default DetailRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: 27,
    },
    label: { flex: 1 },
    value: { maxWidth: "65%" },
});
