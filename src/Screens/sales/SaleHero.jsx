import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import HeroAmount from "../../Components/privacy/HeroAmount";
import StatusPill from "../../Components/StatusPill";
import { spacing } from "../../Config/tokens";
import {
    calculateProfit,
    calculateReturnPercent,
    combineEntries,
    formatPercent,
} from "../../Domain/profit";

/** A sale's profit after its refunds. `sale` is undefined while it loads. */
const SaleHero = ({ sale }) => {
    const amounts = sale && combineEntries([sale.entry, ...sale.refundEntries]);
    const profit = amounts && calculateProfit(amounts);
    const returnPercent = amounts ? calculateReturnPercent(amounts) : null;
    return (
        <View style={styles.hero}>
            <View accessible>
                <AppText variant="label" color="onPrimary">
                    {sale?.refunds.length > 0
                        ? "Profit after refunds"
                        : "Profit"}
                </AppText>
                {profit === null ? (
                    <AppText variant="headline" color="onPrimary">
                        Needs cost
                    </AppText>
                ) : (
                    <HeroAmount isSigned cents={profit} />
                )}
            </View>
            {returnPercent !== null && (
                <View style={styles.pill}>
                    <StatusPill
                        tone="accent"
                        icon={profit < 0 ? TrendingDown : TrendingUp}
                        label={`${formatPercent(returnPercent)} return`}
                    />
                </View>
            )}
        </View>
    );
};

export default SaleHero;

const styles = StyleSheet.create({
    hero: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "flex-end",
        justifyContent: "space-between",
        paddingHorizontal: spacing.xs,
    },
    pill: { marginBottom: spacing.sm },
});
