import { StyleSheet, View } from "react-native";
import ListRow from "../../Components/ListRow";
import Monogram from "../../Components/Monogram";
import SelectionMark from "../../Components/SelectionMark";
import StatusPill from "../../Components/StatusPill";
import { formatOrderName, ORDER_STATUSES } from "../../Domain/orders";
import { formatCount, formatNumber, joinDetails } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import LineAmount from "./LineAmount";

function describeContents({
    status,
    isPersonal,
    unitCount,
    canceledUnitCount,
}) {
    if (isPersonal) {
        return "Personal";
    }
    if (canceledUnitCount > 0 && status !== "canceled") {
        return `${formatNumber(canceledUnitCount)} of ${formatNumber(unitCount)} canceled`;
    }
    return unitCount > 0 && formatCount(unitCount, "item");
}

/** Shows an order summary and opens it. With a boolean `isSelected`, it is a checkbox. */
const OrderRow = ({ order, isSelected, ...rowProps }) => {
    const isCheckbox = isSelected !== undefined;
    return (
        <ListRow
            role={isCheckbox ? "checkbox" : "button"}
            aria-checked={isSelected}
            leading={
                isCheckbox ? (
                    <View style={styles.mark}>
                        <SelectionMark isSelected={isSelected} />
                    </View>
                ) : (
                    <Monogram name={order.retailer} />
                )
            }
            title={order.title ?? `${order.retailer} order`}
            subtitle={joinDetails(
                formatOrderName(order),
                describeContents(order),
            )}
            trailing={
                <>
                    <LineAmount
                        cents={order.total}
                        currency={order.currency}
                        weight="semiBold"
                        unknownLabel="No total"
                        isCanceled={order.status === "canceled"}
                    />
                    <StatusPill {...ORDER_STATUSES[order.status]} />
                </>
            }
            onPress={() => openRoute("OrderDetail", { orderId: order.id })}
            {...rowProps}
        />
    );
};

export default OrderRow;

const styles = StyleSheet.create({
    mark: { alignItems: "center", width: 40 },
});
