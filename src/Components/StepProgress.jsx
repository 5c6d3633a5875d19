import { StyleSheet, View } from "react-native";
import { useTheme } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";

const STEP_INDEXES = [0, 1, 2, 3];

/** Four segments, of which the first `stepCount` have the theme color `color`. */
const StepProgress = ({ stepCount, color = "primary" }) => {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={styles.row}>
            {STEP_INDEXES.map(index => (
                <View
                    key={index}
                    style={[
                        styles.segment,
                        {
                            backgroundColor:
                                index < stepCount
                                    ? colors[color]
                                    : colors.surfaceMuted,
                        },
                    ]}
                />
            ))}
        </View>
    );
};

export default StepProgress;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.xxs, paddingVertical: 6 },
    segment: { width: 13, height: 5, borderRadius: radii.pill },
});
