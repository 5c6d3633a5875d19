import CircleAlert from "lucide-react-native/icons/circle-alert";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import HeroAmount from "../../Components/privacy/HeroAmount";
import StatusPill from "../../Components/StatusPill";
import Touchable from "../../Components/Touchable";
import { useCalendar } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { useTotalsQuery } from "../../Database/hooks";
import { getProfitTrend } from "../../Database/netProfit";
import { getMonth } from "../../Domain/dates";
import {
    calculateChangePercent,
    describeUncostedSales,
} from "../../Domain/netProfit";
import { formatMonthName } from "../../Domain/periods";
import { formatPercent } from "../../Domain/profit";
import { openRoute } from "../../Routes/navigation";
import TrendBars from "./TrendBars";

const TrendDetails = ({ trend }) => {
    const [previous, current] = trend.months.slice(-2);
    const changePercent = calculateChangePercent(
        previous.netProfit,
        current.netProfit,
    );
    const defaultCaption = trend.hasSales
        ? "After expenses"
        : "Your first sale will show here";

    return (
        <View style={styles.details}>
            {changePercent !== null && (
                <StatusPill
                    tone="accent"
                    icon={changePercent < 0 ? TrendingDown : TrendingUp}
                    label={formatPercent(changePercent)}
                />
            )}
            <AppText variant="caption" color="onPrimary">
                {changePercent === null
                    ? defaultCaption
                    : `vs ${formatMonthName(previous.month)}`}
            </AppText>
            {current.needsCostCount > 0 && (
                <StatusPill
                    tone="inset"
                    icon={CircleAlert}
                    label={describeUncostedSales(current.needsCostCount)}
                />
            )}
        </View>
    );
};

const ProfitHeader = () => {
    const month = getMonth(useCalendar().today);
    const trend = useTotalsQuery(["profitTrend", month], database =>
        getProfitTrend(database, month),
    ).data;

    return (
        <Touchable onPress={() => openRoute("Profit")} style={styles.header}>
            <View style={styles.figures}>
                <AppText variant="label" color="onPrimary">
                    {formatMonthName(month)} profit
                </AppText>
                <HeroAmount cents={trend?.months.at(-1).netProfit} />
                {trend && <TrendDetails trend={trend} />}
            </View>
            {trend && <TrendBars months={trend.months} />}
        </Touchable>
    );
};

export default ProfitHeader;

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "flex-end",
        gap: spacing.xs,
        minHeight: 88,
        paddingHorizontal: spacing.xs,
    },
    figures: { flex: 1, alignSelf: "flex-start" },
    details: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: 6,
        marginTop: spacing.xs,
    },
});
