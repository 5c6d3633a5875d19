import { Pressable, useWindowDimensions, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useReducedMotion } from "react-native-reanimated";
import AppText from "../../Components/AppText";
import { useIsMasked } from "../../Components/privacy/useMasking";
import Tile from "../../Components/Tile";
import { useTeam } from "../../Config/team";
import { createThemedStyles, useTheme } from "../../Config/theme";
import { spacing, typography } from "../../Config/tokens";
import { buildAxis, formatAxisAmount } from "../../Domain/chartAxis";
import { AMOUNT_MASK } from "../../Domain/masking";
import { formatMonthName } from "../../Domain/periods";

const PLOT_HEIGHT = 128;
const LABEL_CHARACTER_WIDTH = 8;
const MAX_BAR_WIDTH = 16;
// The padding of the screen and of the card, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg;

function getBarColor(netProfit, isSelected) {
    if (netProfit < 0) {
        return isSelected ? "danger" : "dangerFill";
    }
    return isSelected ? "link" : "chartBar";
}

/** Covers a month's whole column, because a bar can be too short to press. */
const MonthColumn = ({ month, isSelected, onPress }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <Pressable
            testID={`column-${month}`}
            tabIndex={-1}
            onPress={onPress}
            style={styles.column}
        >
            <Tile
                isRound
                size={20}
                backgroundColor={isSelected ? colors.accent : "transparent"}
            >
                <AppText
                    variant="micro"
                    weight={isSelected ? "semiBold" : "medium"}
                    color={isSelected ? "onAccent" : "textSecondary"}
                    allowFontScaling={false}
                >
                    {formatMonthName(month)[0]}
                </AppText>
            </Tile>
        </Pressable>
    );
};

/** Hidden from screen readers, which reach each month through MonthCard's buttons. */
const ProfitChart = ({ months, selectedIndex, onSelect }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const { currency } = useTeam();
    const isMasked = useIsMasked();
    const isMotionReduced = useReducedMotion();
    const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;

    const profits = months.map(summary => summary.netProfit);
    const { stepCents, positiveSectionCount, negativeSectionCount } =
        buildAxis(profits);
    const sectionCount = positiveSectionCount + negativeSectionCount;
    const labelLengths = Array.from(
        { length: sectionCount + 1 },
        (_, index) =>
            formatAxisAmount(
                (index - negativeSectionCount) * stepCents,
                currency,
            ).length,
    );
    const axisWidth =
        LABEL_CHARACTER_WIDTH * Math.max(...labelLengths) + spacing.xs;
    const plotWidth = chartWidth - axisWidth;
    const columnWidth = plotWidth / months.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, 0.7 * columnWidth);
    const bars = profits.map((value, index) => ({
        value,
        frontColor: colors[getBarColor(value, index === selectedIndex)],
    }));

    return (
        <View aria-hidden style={styles.chart}>
            <BarChart
                // An animated bar keeps the height that it mounted with.
                key={profits.join()}
                data={bars}
                width={plotWidth}
                barWidth={barWidth}
                spacing={columnWidth - barWidth}
                initialSpacing={(columnWidth - barWidth) / 2}
                endSpacing={0}
                minHeight={0}
                barBorderTopLeftRadius={5}
                barBorderTopRightRadius={5}
                stepValue={stepCents}
                stepHeight={PLOT_HEIGHT / sectionCount}
                maxValue={stepCents * positiveSectionCount}
                noOfSections={positiveSectionCount}
                noOfSectionsBelowXAxis={negativeSectionCount}
                formatYLabel={cents =>
                    isMasked
                        ? AMOUNT_MASK
                        : formatAxisAmount(Number(cents), currency)
                }
                yAxisLabelWidth={axisWidth}
                yAxisTextStyle={[styles.axisLabel, { width: axisWidth }]}
                yAxisThickness={0}
                xAxisColor={colors.border}
                rulesType="solid"
                rulesColor={colors.divider}
                allowFontScaling={false}
                isAnimated={!isMotionReduced}
                animationDuration={400}
                disablePress
                disableScroll
            />
            <View style={[styles.columns, { left: axisWidth }]}>
                {months.map(({ month }, index) => (
                    <MonthColumn
                        key={month}
                        month={month}
                        isSelected={index === selectedIndex}
                        onPress={() => onSelect(index)}
                    />
                ))}
            </View>
        </View>
    );
};

export default ProfitChart;

const useStyles = createThemedStyles(({ colors }) => ({
    chart: { height: 166, marginTop: spacing.sm },
    axisLabel: {
        ...typography.micro,
        color: colors.textSecondary,
    },
    columns: {
        position: "absolute",
        top: 0,
        right: 0,
        bottom: 0,
        flexDirection: "row",
    },
    column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
}));
