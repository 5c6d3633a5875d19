import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import LegendDot from "../../Components/LegendDot";
import Amount from "../../Components/privacy/Amount";
import StackedBar from "../../Components/StackedBar";
import { spacing } from "../../Config/tokens";
import { getCategory } from "./categories";

const CategoryBreakdown = ({ categoryTotals }) => {
    const segments = categoryTotals.map(({ category, amount }) => ({
        label: category,
        value: amount,
        color: getCategory(category).color,
    }));

    return (
        <Card style={styles.card}>
            <StackedBar segments={segments} />
            <View>
                {segments.map(({ label, value, color }) => (
                    <DetailRow
                        key={label}
                        leading={<LegendDot color={color} />}
                        label={label}
                    >
                        <Amount cents={value} />
                    </DetailRow>
                ))}
            </View>
        </Card>
    );
};

export default CategoryBreakdown;

const styles = StyleSheet.create({
    card: { gap: 10, padding: spacing.lg, paddingBottom: spacing.md },
});
