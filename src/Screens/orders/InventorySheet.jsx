import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import Sheet from "../../Components/sheets/Sheet";
import StatusPill from "../../Components/StatusPill";
import { useCalendar } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { useLocalMutation } from "../../Database/hooks";
import { addOrderItemLot } from "../../Database/lots";
import { getLocalDay } from "../../Domain/dates";
import { getLotStatus } from "../../Domain/lots";
import { formatProductName } from "../../Domain/products";
import { openRoute } from "../../Routes/navigation";

function describeInventoryState(items, lots) {
    if (items.length === 0) {
        return {
            title: "No items to add",
            message: "Add this order’s items, and they’ll go into inventory.",
        };
    }
    return lots.length < items.length
        ? {
              title: "Add to inventory",
              message:
                  "Each item’s cost includes its share of tax and shipping.",
          }
        : {
              title: "Already in inventory",
              message: "Everything from this order is there.",
          };
}

/** Lists the items of `order`: those with one of `lots` open it, and the others can be added. */
const InventorySheet = ({ order, lots, ...sheetProps }) => {
    const { timeZone } = useCalendar();
    const addition = useLocalMutation(addOrderItemLot);

    const addLot = item =>
        addition.mutate({
            item,
            purchasedOn: getLocalDay(order.orderedAt, timeZone),
            status: order.deliveredAt ? "in_stock" : "incoming",
        });

    const leaveForRoute = (name, params) => {
        sheetProps.onClose();
        openRoute(name, params);
    };

    const renderItem = item => {
        const lot = lots.find(({ orderItemId }) => orderItemId === item.id);
        const title = formatProductName(item);
        const rowProps = { title, leading: <ItemIcon title={item.title} /> };
        return lot ? (
            <ListRow
                key={item.id}
                {...rowProps}
                hasChevron
                subtitle="In inventory"
                trailing={<StatusPill {...getLotStatus(lot)} />}
                onPress={() =>
                    leaveForRoute("ProductDetail", { inventoryItemId: lot.id })
                }
            />
        ) : (
            <ListRow
                key={item.id}
                {...rowProps}
                subtitle="Not in inventory"
                trailing={
                    <Button
                        isCompact
                        label="Add"
                        aria-label={`Add ${title}`}
                        onPress={() => addLot(item)}
                        style={styles.addButton}
                    />
                }
            />
        );
    };

    return (
        <Sheet {...describeInventoryState(order.items, lots)} {...sheetProps}>
            {order.items.length > 0 ? (
                <View style={styles.rows}>{order.items.map(renderItem)}</View>
            ) : (
                <Button
                    label="Add items"
                    onPress={() => leaveForRoute("OrderForm", { order })}
                />
            )}
        </Sheet>
    );
};

export default InventorySheet;

const styles = StyleSheet.create({
    rows: { marginHorizontal: -10 },
    addButton: { paddingHorizontal: spacing.xl },
});
