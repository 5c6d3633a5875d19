import Copy from "lucide-react-native/icons/copy";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import Monogram from "../../Components/Monogram";
import Amount from "../../Components/privacy/Amount";
import { useIsMasked } from "../../Components/privacy/useMasking";
import Touchable from "../../Components/Touchable";
import { useCopyText } from "../../Components/useCopyText";
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";

const HeaderText = textProps => (
    <AppText color="onPrimary" maxFontSizeMultiplier={1.3} {...textProps} />
);

const OrderHeader = ({ order }) => {
    const styles = useStyles();
    const copyText = useCopyText();
    const totalLabel = useIsMasked() ? "Total hidden" : "Order total";
    const hasNumber = order.orderNumber !== "";
    const hasTotal = order.total !== null;

    return (
        <View style={styles.header}>
            <View style={styles.outline}>
                <Monogram name={order.retailer} size={44} />
            </View>
            <Touchable
                accessibilityHint="Copies the order number"
                disabled={!hasNumber}
                onPress={() => copyText("Order number", order.orderNumber)}
                style={styles.names}
            >
                <HeaderText variant="title" numberOfLines={1}>
                    {order.retailer}
                </HeaderText>
                <View style={styles.numberRow}>
                    <HeaderText
                        variant="caption"
                        numberOfLines={2}
                        style={styles.number}
                    >
                        {hasNumber
                            ? `#${order.orderNumber}`
                            : "No order number"}
                    </HeaderText>
                    {hasNumber && (
                        <Icon icon={Copy} color="onPrimary" size={12} />
                    )}
                </View>
            </Touchable>
            <View accessible>
                <HeaderText variant="title" align="right">
                    {hasTotal ? (
                        <Amount cents={order.total} currency={order.currency} />
                    ) : (
                        "–"
                    )}
                </HeaderText>
                <HeaderText variant="caption" align="right">
                    {hasTotal ? totalLabel : "Total unknown"}
                </HeaderText>
            </View>
        </View>
    );
};

export default OrderHeader;

const useStyles = createThemedStyles(({ colors }) => ({
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.xxs,
    },
    outline: {
        padding: 2,
        borderRadius: 15,
        backgroundColor: colors.onPrimary,
    },
    names: { flex: 1 },
    numberRow: { flexDirection: "row", alignItems: "center", gap: 6 },
    number: { flexShrink: 1 },
}));
