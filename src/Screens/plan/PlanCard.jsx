import Mail from "lucide-react-native/icons/mail";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import Amount from "../../Components/privacy/Amount";
import SelectionMark from "../../Components/SelectionMark";
import StatusPill from "../../Components/StatusPill";
import Touchable from "../../Components/Touchable";
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";
import { PLANS } from "../../Domain/plans";
import { formatCount } from "../../Domain/text";

const TAGLINES = {
    basic: "For solo flippers",
    pro: "For regular drops",
    business: "For a full crew",
};

const Price = ({ product: { price, currency, period } }) => (
    <View>
        <AppText variant="heading" align="right">
            <Amount cents={price} currency={currency} />
            <AppText variant="caption" color="textSecondary">
                {` / ${period}`}
            </AppText>
        </AppText>
        {period === "year" && (
            <AppText variant="caption" color="textSecondary" align="right">
                <Amount cents={Math.round(price / 12)} currency={currency} /> a
                month
            </AppText>
        )}
    </View>
);

const Limit = ({ icon, label }) => {
    const styles = useStyles();
    return (
        <View style={styles.inline}>
            <Icon icon={icon} color="link" size={16} />
            <AppText variant="label">{label}</AppText>
        </View>
    );
};

/** Without `onSelect` it only describes the plan, and without `product` it shows no price. */
const PlanCard = ({ plan, product, isCurrent, isSelected, onSelect }) => {
    const styles = useStyles();
    const { name, inboxCount, seatCount } = PLANS[plan];
    const Container = onSelect ? Touchable : View;
    const radioProps = onSelect && {
        role: "radio",
        "aria-checked": isSelected,
        onPress: () => onSelect(plan),
    };
    return (
        <Card style={[styles.card, isSelected && styles.selectedCard]}>
            <Container style={styles.content} {...radioProps}>
                {onSelect && (
                    <View style={styles.mark}>
                        <SelectionMark isSelected={isSelected} />
                    </View>
                )}
                <View style={styles.details}>
                    <View style={styles.summary}>
                        <View>
                            <View style={styles.inline}>
                                <AppText variant="heading">{name}</AppText>
                                {isCurrent && (
                                    <StatusPill tone="info" label="Your plan" />
                                )}
                            </View>
                            <AppText variant="caption" color="textSecondary">
                                {TAGLINES[plan]}
                            </AppText>
                        </View>
                        {product && <Price product={product} />}
                    </View>
                    <View style={styles.limits}>
                        <Limit
                            icon={Mail}
                            label={
                                inboxCount === Infinity
                                    ? "Unlimited inboxes"
                                    : formatCount(
                                          inboxCount,
                                          "inbox",
                                          "inboxes",
                                      )
                            }
                        />
                        <Limit
                            icon={seatCount === 1 ? User : Users}
                            label={formatCount(seatCount, "seat")}
                        />
                    </View>
                </View>
            </Container>
        </Card>
    );
};

export default PlanCard;

const useStyles = createThemedStyles(({ colors }) => ({
    card: { borderWidth: 2, borderColor: colors.surface },
    selectedCard: { borderColor: colors.primary },
    content: { flexDirection: "row", gap: spacing.md, padding: spacing.row },
    mark: { marginTop: spacing.sm },
    details: { flex: 1, gap: spacing.md },
    summary: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
    },
    limits: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.lg,
        rowGap: spacing.xs,
    },
    inline: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
