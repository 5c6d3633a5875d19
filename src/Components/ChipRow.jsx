import { ScrollView, View } from "react-native";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import { formatNumber } from "../Domain/text";
import AppText from "./AppText";
import Touchable from "./Touchable";

const Chip = ({ label, count, isSelected, onPress }) => {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText
                    variant="label"
                    color={isSelected ? "onPrimary" : "text"}
                >
                    {label}
                </AppText>
                {count !== undefined && (
                    <AppText
                        variant="label"
                        color={isSelected ? "onPrimary" : "textSecondary"}
                    >
                        {formatNumber(count)}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
};

/** One choice among `options` ({ value, label, count? }). It scrolls past the screen's padding. */
const ChipRow = ({ options, value, onChange }) => {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.row}
        >
            {options.map(option => (
                <Chip
                    key={option.label}
                    label={option.label}
                    count={option.count}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ScrollView>
    );
};

export default ChipRow;

const useStyles = createThemedStyles(({ colors }) => ({
    scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
    row: { gap: 6, paddingHorizontal: spacing.lg },
    target: { justifyContent: "center" },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        minHeight: 36,
        paddingHorizontal: spacing.md,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    selectedChip: {
        borderColor: colors.primary,
        backgroundColor: colors.primary,
    },
}));
