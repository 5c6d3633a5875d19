import { listOrdersWithItems } from "./orders";
import { PAGE_SIZE } from "./rows";

const SELECT_DROPS = `SELECT drops.*, title, variant, retailer, orderedAt AS startedAt,
        coalesce(productKey, titleKey) AS productKey
    FROM drops
    CROSS JOIN orderItems USING (id)
    CROSS JOIN orders ON orders.id = orderId
    LEFT JOIN productAliases USING (titleKey)`;

/** Returns one page of drops, newest first. */
export function listDrops(database, lastDrop) {
    return database.execute(
        `${SELECT_DROPS} ${lastDrop ? "WHERE (startTime, drops.id) < (?, ?)" : ""}
        ORDER BY startTime DESC, drops.id DESC LIMIT ${PAGE_SIZE}`,
        lastDrop ? [lastDrop.startTime, lastDrop.id] : [],
    );
}

/** Returns { placedCount, canceledCount } over the orders of all drops. */
export async function getDropTotals(database) {
    const [totals] = await database.execute("SELECT * FROM dropTotals");
    return totals;
}

/**
 * Returns a drop with its `orders`, or null. An order's `dropItems` are those of the drop's
 * product, and its `status` is "canceled" also when only they were canceled.
 */
export async function getDrop(database, dropId) {
    const [drop] = await database.execute(
        `${SELECT_DROPS} WHERE drops.id = ?`,
        [dropId],
    );
    if (!drop) {
        return null;
    }
    const lines = await database.execute(
        `SELECT orderItems.id, orderId, isCanceled
        FROM dropOrders CROSS JOIN orderItems USING (orderId) LEFT JOIN productAliases USING (titleKey)
        WHERE dropId = ? AND coalesce(productKey, titleKey) = ?`,
        [dropId, drop.productKey],
    );
    const itemIds = new Set(lines.map(line => line.id));
    const linesByOrderId = new Map(lines.map(line => [line.orderId, line]));
    const orders = await listOrdersWithItems(database, [
        ...linesByOrderId.keys(),
    ]);
    return {
        ...drop,
        orders: orders.map(order => ({
            ...order,
            status: linesByOrderId.get(order.id).isCanceled
                ? "canceled"
                : order.status,
            dropItems: order.items.filter(item => itemIds.has(item.id)),
        })),
    };
}
