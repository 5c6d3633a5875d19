import { ScrollView } from "react-native";
import AppText from "../../Components/AppText";
import Touchable from "../../Components/Touchable";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { ORDER_STATUSES } from "../../Domain/orders";
import { formatNumber } from "../../Domain/text";

const CountChip = ({ label, tone, count, isSelected, onPress }) => {
    const styles = useStyles();
    const countText = count === undefined ? "–" : formatNumber(count);
    const countColor = count > 0 ? tone : "textSecondary";
    return (
        <Touchable
            role="radio"
            aria-label={`${countText} ${label}`}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.chip, isSelected && styles.selectedChip]}
        >
            <AppText
                variant="heading"
                color={isSelected ? "onPrimary" : countColor}
            >
                {countText}
            </AppText>
            <AppText
                variant="micro"
                color={isSelected ? "onPrimary" : "textSecondary"}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

/** `counts` is the result of countOrdersByStatus. `status` is undefined for all orders. */
const StatusChips = ({ counts, status, onChange }) => {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Status"
            contentContainerStyle={styles.row}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
        >
            <CountChip
                label="All"
                tone="text"
                count={counts?.all}
                isSelected={!status}
                onPress={() => onChange(undefined)}
            />
            {Object.entries(ORDER_STATUSES).map(([value, chipProps]) => (
                <CountChip
                    key={value}
                    count={counts?.[value]}
                    isSelected={value === status}
                    onPress={() => onChange(value)}
                    {...chipProps}
                />
            ))}
        </ScrollView>
    );
};

export default StatusChips;

const useStyles = createThemedStyles(({ colors }) => ({
    scroller: { marginHorizontal: -spacing.lg },
    row: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
    chip: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        minWidth: 48,
        minHeight: 52,
        padding: spacing.xs,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    selectedChip: {
        borderColor: colors.primary,
        backgroundColor: colors.primary,
    },
}));
