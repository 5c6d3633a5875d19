import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Truck from "lucide-react-native/icons/truck";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import { useTheme } from "../../Config/theme";
import { spacing } from "../../Config/tokens";
import { ORDER_STATUSES } from "../../Domain/orders";
import { formatNumber } from "../../Domain/text";

const STATUS_ICONS = {
    confirmed: Clock,
    shipped: Truck,
    delivered: Check,
    canceled: X,
};

/** The icon of an order status, followed by `orderCount` when that is more than one. */
const StatusTile = ({ status, orderCount = 1 }) => {
    const { colors } = useTheme();
    const { tone } = ORDER_STATUSES[status];
    return (
        <View
            aria-hidden
            style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
        >
            <Icon icon={STATUS_ICONS[status]} color={tone} size={14} />
            {orderCount > 1 && (
                <AppText
                    variant="micro"
                    weight="semiBold"
                    color={tone}
                    maxFontSizeMultiplier={1.3}
                >
                    {formatNumber(orderCount)}
                </AppText>
            )}
        </View>
    );
};

export default StatusTile;

const styles = StyleSheet.create({
    tile: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxs,
        height: 24,
        paddingHorizontal: 5,
        borderRadius: 8,
    },
});
