import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Amount from "../../Components/privacy/Amount";
import SectionHeader from "../../Components/SectionHeader";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { calculateBreakEvenPrice } from "../../Domain/fees";

const BreakEvenCard = ({ unitCost, feeRules }) => {
    const navigation = useNavigation();
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            <SectionHeader
                title="Break-even price"
                action={{
                    label: "Edit fees",
                    onPress: () => navigation.navigate("FeeRules"),
                }}
            />
            <View style={styles.grid}>
                {feeRules.map(rule => (
                    <View key={rule.platform} accessible style={styles.cell}>
                        <AppText variant="caption" color="textSecondary">
                            {rule.platform}
                        </AppText>
                        <AppText weight="semiBold">
                            <Amount
                                cents={calculateBreakEvenPrice(rule, unitCost)}
                            />
                        </AppText>
                    </View>
                ))}
            </View>
            <AppText
                variant="caption"
                color="textSecondary"
                style={styles.note}
            >
                Covers <Amount cents={unitCost} /> and estimated fees, not
                shipping.
            </AppText>
        </Card>
    );
};

export default BreakEvenCard;

const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        paddingHorizontal: spacing.md,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
    },
    grid: { flexDirection: "row", flexWrap: "wrap", gap: 5 },
    cell: {
        flexGrow: 1,
        minWidth: "32%",
        alignItems: "center",
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.sm,
        borderRadius: radii.field,
        backgroundColor: colors.background,
    },
    note: { marginTop: spacing.sm, paddingHorizontal: spacing.xxs },
}));
