import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import DetailRow from "../../Components/DetailRow";
import Divider from "../../Components/Divider";
import Amount from "../../Components/privacy/Amount";
import Touchable from "../../Components/Touchable";
import { useTeam } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { calculateSpend, groupByStatus } from "../../Domain/drops";
import { ORDER_STATUSES } from "../../Domain/orders";
import { formatCount, formatNumber } from "../../Domain/text";
import StatusTile from "./StatusTile";
import StickRateRing from "./StickRateRing";

const CountRow = ({ label, orders, onOpenOrders, ...rowProps }) => (
    <Touchable
        aria-label={`${formatNumber(orders.length)} ${label}`}
        disabled={orders.length === 0}
        onPress={() => onOpenOrders({ label, orders })}
        style={styles.countRow}
    >
        <DetailRow label={label} {...rowProps}>
            {formatNumber(orders.length)}
        </DetailRow>
    </Touchable>
);

const Spend = ({ orders }) => {
    const { currency } = useTeam();
    const { cents, unitCount, unknownOrderCount } = calculateSpend(
        orders,
        currency,
    );
    const isPartial = unknownOrderCount > 0;
    return (
        <View accessible>
            <AppText variant="heading" align="center">
                {isPartial && cents === 0 ? (
                    "Unknown"
                ) : (
                    <Amount cents={cents} />
                )}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
                {isPartial
                    ? `Spent, not counting ${formatCount(unknownOrderCount, "order")}`
                    : `Spent on ${formatCount(unitCount, "unit")}`}
            </AppText>
        </View>
    );
};

const DropCounts = ({ drop, onOpenOrders }) => (
    <View style={styles.columns}>
        <View style={styles.ringColumn}>
            <StickRateRing isLarge drop={drop} />
            <Spend orders={drop.orders} />
        </View>
        <View style={styles.countColumn}>
            <CountRow
                isTotal
                label="Placed"
                orders={drop.orders}
                onOpenOrders={onOpenOrders}
            />
            <Divider />
            {groupByStatus(drop.orders).map(({ status, orders }) => (
                <CountRow
                    key={status}
                    leading={<StatusTile status={status} />}
                    label={ORDER_STATUSES[status].label}
                    orders={orders}
                    onOpenOrders={onOpenOrders}
                />
            ))}
        </View>
    </View>
);

export default DropCounts;

const styles = StyleSheet.create({
    columns: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        columnGap: spacing.xl,
    },
    ringColumn: { alignItems: "center", gap: spacing.md, width: 136 },
    countColumn: { flexGrow: 1, flexBasis: 140 },
    countRow: { justifyContent: "center" },
});
