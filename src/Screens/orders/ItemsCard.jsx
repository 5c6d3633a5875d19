import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import Divider from "../../Components/Divider";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import StatusPill from "../../Components/StatusPill";
import TextButton from "../../Components/TextButton";
import { spacing } from "../../Config/tokens";
import { useLocalMutation } from "../../Database/hooks";
import { updateOrderItem } from "../../Database/orderEdits";
import { calculateSubtotal, listCostLines } from "../../Domain/orders";
import { formatNumber, joinDetails } from "../../Domain/text";
import LineAmount from "./LineAmount";

const CancellationNote = ({ item }) => {
    const update = useLocalMutation(updateOrderItem);
    const label =
        item.canceledQuantity < item.quantity
            ? `${formatNumber(item.canceledQuantity)} of ${formatNumber(item.quantity)} canceled`
            : "Canceled";
    return (
        <View style={styles.note}>
            <StatusPill tone="danger" label={label} />
            <TextButton
                label="Undo cancel"
                aria-label={`Undo cancel of ${item.title}`}
                onPress={() =>
                    update.mutate({ id: item.id, canceledQuantity: 0 })
                }
            />
        </View>
    );
};

const ItemRow = ({ item, order: { currency, status } }) => {
    const formatAmount = useFormatAmount();
    const isOrderCanceled = status === "canceled";
    const quantityText =
        item.unitPrice === null
            ? `Quantity ${formatNumber(item.quantity)}`
            : `${formatNumber(item.quantity)} × ${formatAmount(item.unitPrice, { currency })}`;
    return (
        <View style={styles.item}>
            <ListRow
                isDense
                isMultiline
                leading={<ItemIcon title={item.title} />}
                title={item.title}
                subtitle={joinDetails(
                    quantityText,
                    item.variant,
                    item.sku && `SKU ${item.sku}`,
                )}
                trailing={
                    <LineAmount
                        cents={calculateSubtotal([item])}
                        currency={currency}
                        unknownLabel="No price"
                        isCanceled={
                            isOrderCanceled ||
                            item.canceledQuantity >= item.quantity
                        }
                    />
                }
            />
            {item.canceledQuantity > 0 && !isOrderCanceled && (
                <CancellationNote item={item} />
            )}
        </View>
    );
};

const ItemsCard = ({ order }) => {
    const formatAmount = useFormatAmount();
    return (
        <Card style={styles.card}>
            {order.items.map(item => (
                <ItemRow key={item.id} item={item} order={order} />
            ))}
            {order.items.length === 0 && (
                <ListRow
                    isDense
                    leading={<ItemIcon title="" />}
                    title="No items yet"
                    subtitle="Edit the order to add them."
                />
            )}
            <View style={styles.costs}>
                <Divider style={styles.divider} />
                {listCostLines(order).map(({ label, cents, isTotal }) => (
                    <DetailRow key={label} label={label} isTotal={isTotal}>
                        {cents === null
                            ? "Unknown"
                            : formatAmount(cents, { currency: order.currency })}
                    </DetailRow>
                ))}
            </View>
        </Card>
    );
};

export default ItemsCard;

const styles = StyleSheet.create({
    card: { paddingTop: 6, paddingBottom: 10 },
    item: { paddingVertical: spacing.xxs },
    note: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        marginVertical: -spacing.sm,
        paddingLeft: 66,
        paddingRight: 10,
    },
    costs: { paddingHorizontal: spacing.row },
    divider: { marginTop: 6, marginBottom: spacing.sm },
});
