import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import IconButton from "../../Components/IconButton";
import Amount from "../../Components/privacy/Amount";
import ProfitText from "../../Components/ProfitText";
import Touchable from "../../Components/Touchable";
import { useCalendar } from "../../Config/team";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { getMonth } from "../../Domain/dates";
import { formatMonthName } from "../../Domain/periods";
import { formatNumber } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import ProfitChart from "./ProfitChart";

const Figure = ({ label, onPress, children }) => {
    const styles = useStyles();
    const Container = onPress ? Touchable : View;
    return (
        <Container accessible onPress={onPress} style={styles.figure}>
            <AppText weight="semiBold">{children}</AppText>
            <AppText
                variant="caption"
                color={onPress ? "link" : "textSecondary"}
            >
                {label}
            </AppText>
        </Container>
    );
};

/** The chart of a year's `months`, with the figures of the selected one. */
const MonthCard = ({ months }) => {
    const styles = useStyles();
    const currentMonth = getMonth(useCalendar().today);
    const currentIndex = months.findIndex(
        ({ month }) => month === currentMonth,
    );
    const [selectedIndex, setSelectedIndex] = useState(
        currentIndex === -1 ? months.length - 1 : currentIndex,
    );
    const summary = months[selectedIndex];

    const renderStepButton = (icon, label, index) => (
        <IconButton
            icon={icon}
            label={label}
            color={months[index] ? "textSecondary" : "border"}
            disabled={!months[index]}
            onPress={() => setSelectedIndex(index)}
        />
    );

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <View accessible aria-live="polite" style={styles.title}>
                    <AppText variant="heading">
                        {formatMonthName(summary.month)}
                    </AppText>
                    <ProfitText variant="heading" cents={summary.netProfit} />
                </View>
                {renderStepButton(
                    ChevronLeft,
                    "Previous month",
                    selectedIndex - 1,
                )}
                {renderStepButton(
                    ChevronRight,
                    "Next month",
                    selectedIndex + 1,
                )}
            </View>
            <ProfitChart
                months={months}
                selectedIndex={selectedIndex}
                onSelect={setSelectedIndex}
            />
            <View style={styles.figures}>
                <Figure label="Sales">{formatNumber(summary.saleCount)}</Figure>
                <Figure label="Sales profit">
                    <Amount cents={summary.profit} />
                </Figure>
                <Figure
                    label="Expenses"
                    onPress={() =>
                        openRoute("Expenses", { period: summary.month })
                    }
                >
                    <Amount cents={-summary.expenseTotal} />
                </Figure>
            </View>
        </Card>
    );
};

export default MonthCard;

const useStyles = createThemedStyles(({ colors }) => ({
    card: { padding: spacing.lg, paddingTop: 6 },
    header: {
        flexDirection: "row",
        alignItems: "center",
        marginRight: -spacing.row,
    },
    title: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 10 },
    figures: {
        flexDirection: "row",
        flexWrap: "wrap",
        marginTop: spacing.md,
        borderRadius: radii.field,
        backgroundColor: colors.background,
    },
    figure: {
        flexGrow: 1,
        alignItems: "center",
        paddingHorizontal: spacing.xs,
        paddingVertical: 10,
    },
}));
