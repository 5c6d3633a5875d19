import { getCurrentInstant } from "../Domain/dates";
import { calculateTotal, getProgressStatus } from "../Domain/orders";
import { getComparisonKey } from "../Domain/orderSearch";
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { listOrderIds } from "./orders";
import { linkEmail } from "./review";
import { orderItemsTable, ordersTable } from "./tables/orders";

const STATUS_INSTANT_NAMES = {
    shipped: "shippedAt",
    delivered: "deliveredAt",
    canceled: "canceledAt",
};

/** Returns the timestamp that the server sets when an order gets `status`. */
function predictStatusFields(status) {
    const name = STATUS_INSTANT_NAMES[status];
    return name ? { [name]: getCurrentInstant() } : {};
}

/** Whether an order other than `id` has this retailer and number, which the server would refuse. */
export async function isDuplicateOrder(
    database,
    { id = null, retailer, orderNumber },
) {
    const rows = await database.execute(
        `SELECT 1 FROM orders
        WHERE orderNumberKey = nullif(?, '') AND retailerKey = ? AND id IS NOT ?`,
        [getComparisonKey(orderNumber), getComparisonKey(retailer), id],
    );
    return rows.length > 0;
}

async function createItems(transaction, orderId, items) {
    const [{ firstIndex }] = await transaction.execute(
        "SELECT coalesce(max(lineIndex) + 1, 0) AS firstIndex FROM orderItems WHERE orderId = ?",
        [orderId],
    );
    for (const [index, fields] of items.entries()) {
        await createRow(transaction, orderItemsTable, {
            ...fields,
            orderId,
            lineIndex: firstIndex + index,
        });
    }
}

/** Returns the new order's ID. `sourceEmail` is the email that the user started it from. */
export async function createOrder(
    transaction,
    { items, sourceEmail, ...fields },
) {
    // Without a total in the mutation, the server keeps it equal to the sum of the lines.
    const { total, ...otherFields } = fields;
    const orderId = await createRow(
        transaction,
        ordersTable,
        total === null ? otherFields : fields,
        {
            total: calculateTotal({ ...fields, items }),
            isPersonal: false,
            ...predictStatusFields(fields.status),
        },
    );
    await createItems(transaction, orderId, items);
    if (sourceEmail) {
        await linkEmail(transaction, sourceEmail, orderId);
    }
    return orderId;
}

function updateOrderFields(transaction, orderId, fields) {
    return updateRow(
        transaction,
        ordersTable,
        orderId,
        fields,
        predictStatusFields(fields.status),
    );
}

export function updateOrderItem(transaction, { id, ...fields }) {
    return updateRow(transaction, orderItemsTable, id, fields);
}

/** `itemChanges` is the result of compareItems. */
export async function updateOrder(transaction, { id, itemChanges, ...fields }) {
    // New items go first: the server cancels an order whose remaining items are all canceled.
    await createItems(transaction, id, itemChanges.createdItems);
    for (const item of itemChanges.updatedItems) {
        await updateOrderItem(transaction, item);
    }
    for (const itemId of itemChanges.deletedIds) {
        await deleteRow(transaction, orderItemsTable, itemId);
    }
    await updateOrderFields(transaction, id, fields);
}

/** Sets the same `fields` on each of `orderIds`. */
export async function updateOrders(transaction, { orderIds, ...fields }) {
    for (const orderId of orderIds) {
        await updateOrderFields(transaction, orderId, fields);
    }
}

/** Undoes a cancellation, or a delivery that was marked after `order` was read. */
export function revertOrderStatus(transaction, order) {
    return updateRow(
        transaction,
        ordersTable,
        order.id,
        { status: getProgressStatus(order) },
        { canceledAt: null, deliveredAt: order.deliveredAt },
    );
}

/** Returns the IDs of the orders that had a new cancellation. */
export async function clearNewCancellations(transaction) {
    const orderIds = await listOrderIds(transaction, {
        hasNewCancellation: true,
    });
    await updateOrders(transaction, { orderIds, hasNewCancellation: false });
    return orderIds;
}

export function deleteOrder(transaction, orderId) {
    return deleteRow(transaction, ordersTable, orderId);
}
