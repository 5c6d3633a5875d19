import { StyleSheet, View } from "react-native";
import { useTheme } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";

/** Each of `segments` is { value, color }, with a theme color. Its legend carries the figures. */
const StackedBar = ({ segments }) => {
    const { colors } = useTheme();
    const visibleSegments = segments.filter(({ value }) => value > 0);
    if (visibleSegments.length === 0) {
        return null;
    }
    return (
        <View aria-hidden style={styles.bar}>
            {visibleSegments.map(({ value, color }, index) => (
                <View
                    key={index}
                    style={[
                        styles.segment,
                        { flexGrow: value, backgroundColor: colors[color] },
                    ]}
                />
            ))}
        </View>
    );
};

export default StackedBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        gap: spacing.xxs,
        height: 14,
        borderRadius: radii.pill,
        overflow: "hidden",
    },
    segment: { minWidth: spacing.xs },
});
