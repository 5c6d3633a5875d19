import { refreshDrops } from "./refreshDrops";

/** Updates the search documents and the drops of the orders that the transaction has changed. */
export async function refreshStaleOrders(transaction) {
    await transaction.execute(
        `UPDATE orders SET searchDocument = concat_ws(' ', searchText, (
            SELECT group_concat(searchText, ' ' ORDER BY lineIndex, id)
            FROM orderItems WHERE orderId = orders.id
        ))
        WHERE id IN staleOrders`,
    );
    await refreshDrops(transaction);
    await transaction.execute("DELETE FROM staleOrders");
}
