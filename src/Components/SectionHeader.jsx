import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/tokens";
import AppText from "./AppText";
import TextButton from "./TextButton";

/** `isMinor` gives the small gray heading of a date group. `action` is { label, onPress }. */
const SectionHeader = ({ title, detail, action, isMinor = false }) => (
    <View style={[styles.header, isMinor && styles.minorHeader]}>
        <AppText
            role="heading"
            variant={isMinor ? "label" : "heading"}
            color={isMinor ? "textSecondary" : "text"}
            style={styles.title}
        >
            {title}
        </AppText>
        {Boolean(detail) && (
            <AppText variant="label" color="textSecondary">
                {detail}
            </AppText>
        )}
        {action && <TextButton {...action} />}
    </View>
);

export default SectionHeader;

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: 44,
        paddingHorizontal: spacing.xxs,
    },
    minorHeader: { minHeight: 36 },
    title: { flex: 1 },
});
