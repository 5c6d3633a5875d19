import dayjs from "dayjs";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";

const CHART_HEIGHT = 62;
const MIN_BAR_HEIGHT = 6;

/** One small bar for each of `months`. A loss extends below the baseline. */
const TrendBars = ({ months }) => {
    const styles = useStyles();
    const profits = months.map(summary => summary.netProfit);
    const minProfit = Math.min(0, ...profits);
    const pointsPerCent =
        (CHART_HEIGHT - MIN_BAR_HEIGHT) / (Math.max(1, ...profits) - minProfit);
    const getBarGeometry = profit => ({
        height: MIN_BAR_HEIGHT + Math.abs(profit) * pointsPerCent,
        marginBottom: (Math.min(profit, 0) - minProfit) * pointsPerCent,
    });
    const labeledMonths = months.filter((_, index) => index % 2 === 0);

    return (
        <View aria-hidden style={styles.chart}>
            <View style={styles.bars}>
                {months.map(({ month, netProfit }, index) => (
                    <View
                        key={month}
                        style={[
                            styles.bar,
                            index === months.length - 1 && styles.lastBar,
                            getBarGeometry(netProfit),
                        ]}
                    />
                ))}
            </View>
            <View style={styles.labels}>
                {labeledMonths.map(({ month }) => (
                    <AppText
                        key={month}
                        variant="micro"
                        color="onPrimary"
                        allowFontScaling={false}
                    >
                        {dayjs(month).format("MMM")}
                    </AppText>
                ))}
            </View>
        </View>
    );
};

export default TrendBars;

const useStyles = createThemedStyles(({ colors }) => ({
    chart: { width: "32%", maxWidth: 114, gap: spacing.xs },
    bars: {
        flexDirection: "row",
        alignItems: "flex-end",
        gap: 6,
        height: CHART_HEIGHT,
    },
    bar: { flex: 1, borderRadius: 6, backgroundColor: colors.onPrimaryFaint },
    lastBar: { backgroundColor: colors.accent },
    labels: { flexDirection: "row", justifyContent: "space-between" },
}));
