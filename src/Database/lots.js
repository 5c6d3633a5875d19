// The `lots` view is `inventoryItems` plus its product key and derived quantities.
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { PAGE_SIZE } from "./rows";
import { inventoryItemsTable } from "./tables/inventory";

const LOTS_WITH_ORDERS = `
    SELECT lots.*, orders.id AS orderId, orders.retailer, orders.orderNumber
    FROM lots
    LEFT JOIN orderItems ON orderItems.id = lots.orderItemId
    LEFT JOIN orders ON orders.id = orderItems.orderId`;

/** Returns the lots that `ids` name, oldest first. */
export function listLots(database, ids) {
    return database.execute(
        `${LOTS_WITH_ORDERS} WHERE lots.id IN (SELECT value FROM json_each(?))
        ORDER BY lots.purchasedOn, lots.id`,
        [JSON.stringify(ids)],
    );
}

export async function getLot(database, id) {
    const [lot] = await listLots(database, [id]);
    return lot ?? null;
}

export function listOrderLots(database, orderId) {
    return database.execute(
        `SELECT lots.* FROM orderItems JOIN lots ON lots.orderItemId = orderItems.id
        WHERE orderItems.orderId = ?`,
        [orderId],
    );
}

/** Counts the `orderIds` that have a lot with a sale, return or write-off. */
export async function countOrdersWithUsedLots(database, orderIds) {
    const [{ orderCount }] = await database.execute(
        `SELECT count(DISTINCT orderId) AS orderCount
        FROM orderItems JOIN lots ON lots.orderItemId = orderItems.id
        WHERE orderId IN (SELECT value FROM json_each(?)) AND hasMovements`,
        [JSON.stringify(orderIds)],
    );
    return orderCount;
}

/** Adds the lot of an order's `item`, unless it has one. The server derives its landed cost. */
export async function addOrderItemLot(
    transaction,
    { item, purchasedOn, status },
) {
    const existingLots = await transaction.execute(
        "SELECT id FROM inventoryItems WHERE orderItemId = ?",
        [item.id],
    );
    if (existingLots.length === 0) {
        await createRow(transaction, inventoryItemsTable, {
            orderItemId: item.id,
            title: item.title,
            variant: item.variant ?? "",
            purchasedQuantity:
                item.quantity - item.canceledQuantity || item.quantity,
            purchasedOn,
            status,
        });
    }
}
