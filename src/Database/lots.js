// The `lots` view is `inventoryItems` plus its product key and derived quantities.
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { setProductBarcode } from "./barcodes";
import { PAGE_SIZE } from "./rows";
import { inventoryItemsTable } from "./tables/inventory";

/** Returns the lots that exist among `ids`, in that order. */
export async function listLots(database, ids) {
    const lots = await database.execute(
        `SELECT lots.*, orders.id AS orderId, retailer, orderNumber, deliveredAt
        FROM lots
        LEFT JOIN orderItems ON orderItems.id = orderItemId
        LEFT JOIN orders ON orders.id = orderItems.orderId
        WHERE lots.id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
    );
    const lotsById = new Map(lots.map(lot => [lot.id, lot]));
    return ids.flatMap(id => lotsById.get(id) ?? []);
}

export async function getLot(database, id) {
    const [lot] = await listLots(database, [id]);
    return lot ?? null;
}

/** Returns a page of a product's lots: in stock, incoming, then depleted; each newest first. */
export async function listProductLots(database, productKey, lastLot) {
    const sortColumns = "stockRank, purchasedOn, id";
    const rows = await database.execute(
        `SELECT id FROM lotStock WHERE productKey = ?
            ${lastLot ? `AND (${sortColumns}) < (SELECT ${sortColumns} FROM lotStock WHERE id = ?)` : ""}
        ORDER BY stockRank DESC, purchasedOn DESC, id DESC LIMIT ${PAGE_SIZE}`,
        lastLot ? [productKey, lastLot.id] : [productKey],
    );
    return listLots(
        database,
        rows.map(row => row.id),
    );
}

/** Returns the units left of a product in selling order: in stock, then incoming; each oldest first. */
export function listAvailablePortions(database, productKey) {
    return database.execute(
        `SELECT id AS inventoryItemId, quantity, unitCost, status FROM lotStock
        WHERE productKey = ? AND stockRank > 0 ORDER BY stockRank DESC, purchasedOn, id`,
        [productKey],
    );
}

export async function findOldestStockedLot(database, productKey) {
    const [row] = await database.execute(
        "SELECT id FROM lotStock WHERE productKey = ? AND stockRank = 2 ORDER BY purchasedOn LIMIT 1",
        [productKey],
    );
    return row ? getLot(database, row.id) : null;
}

export async function findUncostedLotId(database, productKey) {
    const [row] = await database.execute(
        "SELECT id FROM lotStock WHERE productKey = ? AND unitCost IS NULL LIMIT 1",
        [productKey],
    );
    return row?.id ?? null;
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

export function createLot(transaction, fields) {
    return createRow(transaction, inventoryItemsTable, fields);
}

export async function updateLot(transaction, { id, barcode, ...fields }) {
    await updateRow(transaction, inventoryItemsTable, id, fields);
    if (barcode !== undefined) {
        await setProductBarcode(transaction, { inventoryItemId: id, barcode });
    }
}

export function deleteLot(transaction, id) {
    return deleteRow(transaction, inventoryItemsTable, id);
}
