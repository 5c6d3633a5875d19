import { View } from "react-native";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** One choice among two or three `options`, each { value, label, trailing? }. */
const SegmentedControl = ({ options, value, onChange }) => {
    const styles = useStyles();
    return (
        <View role="radiogroup" style={styles.track}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View
                            style={[
                                styles.segment,
                                isSelected && styles.selectedSegment,
                            ]}
                        >
                            <AppText
                                variant="label"
                                weight={isSelected ? "semiBold" : "medium"}
                                color={isSelected ? "text" : "textSecondary"}
                            >
                                {option.label}
                            </AppText>
                            {option.trailing}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

export default SegmentedControl;

const useStyles = createThemedStyles(({ colors, cardShadow, isDark }) => ({
    track: {
        flexDirection: "row",
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceMuted,
    },
    target: { flex: 1, padding: 3 },
    segment: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        borderRadius: radii.pill,
    },
    selectedSegment: {
        backgroundColor: isDark ? colors.border : colors.surface,
        boxShadow: cardShadow,
    },
}));
