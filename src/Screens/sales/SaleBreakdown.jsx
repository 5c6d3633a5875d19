import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import Divider from "../../Components/Divider";
import LegendDot from "../../Components/LegendDot";
import Amount from "../../Components/privacy/Amount";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import ProfitText from "../../Components/ProfitText";
import StackedBar from "../../Components/StackedBar";
import { spacing } from "../../Config/tokens";
import { calculatePayout, calculateProfit } from "../../Domain/profit";
import { formatCount, formatNumber } from "../../Domain/text";

const COLORS = {
    fees: "accent",
    shippingCost: "pendingFill",
    cost: "chartBar",
    profit: "successFill",
    loss: "dangerFill",
};

/** "Item cost, 2 × $59.99" where several units all cost the same. */
function describeItemCost({ quantity, portions }, formatAmount) {
    const [{ unitCost }] = portions;
    if (quantity === 1) {
        return "Item cost";
    }
    return unitCost !== null &&
        portions.every(portion => portion.unitCost === unitCost)
        ? `Item cost, ${formatNumber(quantity)} × ${formatAmount(unitCost)}`
        : `Item cost, ${formatCount(quantity, "unit")}`;
}

const SaleBreakdown = ({ sale }) => {
    const formatAmount = useFormatAmount();
    const { entry } = sale;
    const profit = calculateProfit(entry);
    return (
        <Card isPadded>
            <AppText role="heading" variant="heading">
                Where the money went
            </AppText>
            {profit !== null && (
                <StackedBar
                    segments={[
                        { value: entry.fees, color: COLORS.fees },
                        {
                            value: entry.shippingCost,
                            color: COLORS.shippingCost,
                        },
                        { value: entry.cost, color: COLORS.cost },
                        { value: profit, color: COLORS.profit },
                    ]}
                />
            )}
            <View>
                <DetailRow isTotal label="Sale price">
                    <Amount cents={entry.revenue} />
                </DetailRow>
                <DetailRow
                    leading={<LegendDot color={COLORS.fees} />}
                    label={`${sale.platform} fees`}
                >
                    <Amount cents={-entry.fees} />
                </DetailRow>
                <Divider style={styles.divider} />
                <DetailRow isTotal label="Payout">
                    <Amount cents={calculatePayout(entry)} />
                </DetailRow>
                <DetailRow
                    leading={<LegendDot color={COLORS.shippingCost} />}
                    label="Shipping"
                >
                    <Amount cents={-entry.shippingCost} />
                </DetailRow>
                <DetailRow
                    leading={<LegendDot color={COLORS.cost} />}
                    label={describeItemCost(sale, formatAmount)}
                >
                    {entry.cost === null ? "–" : <Amount cents={-entry.cost} />}
                </DetailRow>
                <Divider style={styles.divider} />
                <DetailRow
                    isTotal
                    leading={
                        <LegendDot
                            color={profit < 0 ? COLORS.loss : COLORS.profit}
                        />
                    }
                    label="Profit"
                >
                    <ProfitText variant="heading" cents={profit} />
                </DetailRow>
            </View>
        </Card>
    );
};

export default SaleBreakdown;

const styles = StyleSheet.create({
    divider: { marginVertical: spacing.sm },
});
