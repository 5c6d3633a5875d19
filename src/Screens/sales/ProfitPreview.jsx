import { useWindowDimensions, View } from "react-native";
import AppText from "../../Components/AppText";
import { useIsKeyboardOpen } from "../../Components/layout/useIsKeyboardOpen";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { calculatePayout, calculateProfit } from "../../Domain/profit";

// Below this window height, or above the keyboard, the full preview leaves the form too little room.
const MIN_FULL_HEIGHT = 740;
const MAX_HEADLINE_LENGTH = 20;

/**
 * The payout and profit of the LedgerAmounts `amounts`, for a form's footer.
 * `revenue` and `cost` are undefined until they are entered.
 */
const ProfitPreview = ({ payoutLabel = "Payout", amounts, caption }) => {
    const styles = useStyles();
    const formatAmount = useFormatAmount();
    const { height } = useWindowDimensions();
    const isCompact = useIsKeyboardOpen() || height < MIN_FULL_HEIGHT;
    const needsCost = amounts.cost === null;
    const payoutText =
        amounts.revenue === undefined
            ? "–"
            : formatAmount(calculatePayout(amounts));
    const profitText =
        amounts.cost === undefined
            ? "–"
            : formatAmount(calculateProfit(amounts), { isSigned: true });
    const isLong = (payoutText + profitText).length > MAX_HEADLINE_LENGTH;

    const renderFigure = ({ label, text, color, align }) => (
        <View accessible>
            <AppText
                variant="caption"
                color="onPrimary"
                align={align}
                maxFontSizeMultiplier={1.2}
            >
                {label}
            </AppText>
            <AppText
                variant={isCompact || isLong ? "heading" : "headline"}
                color={color}
                align={align}
                maxFontSizeMultiplier={1.1}
            >
                {text}
            </AppText>
        </View>
    );

    return (
        <View style={[styles.panel, isCompact && styles.compactPanel]}>
            <View style={styles.figures}>
                {renderFigure({
                    label: payoutLabel,
                    text: payoutText,
                    color: "onPrimary",
                })}
                {renderFigure({
                    label: "Profit",
                    text: needsCost ? "Needs cost" : profitText,
                    color: "accentText",
                    align: "right",
                })}
            </View>
            {!isCompact && (
                <View style={styles.caption}>
                    <AppText
                        variant="caption"
                        color="onPrimary"
                        maxFontSizeMultiplier={1.2}
                    >
                        {needsCost
                            ? "Profit appears once you add this item’s cost."
                            : caption}
                    </AppText>
                </View>
            )}
        </View>
    );
};

export default ProfitPreview;

const useStyles = createThemedStyles(({ colors }) => ({
    panel: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceInverse,
    },
    compactPanel: { paddingVertical: 6, borderRadius: radii.field },
    figures: { flexDirection: "row", justifyContent: "space-between" },
    caption: {
        paddingTop: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.onPrimaryFaint,
    },
}));
