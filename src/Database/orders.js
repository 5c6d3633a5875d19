import {
    addDays,
    addMonths,
    getInstant,
    getLocalDay,
    getMonth,
    getMonthRange,
} from "../Domain/dates";
import { decodeRow } from "./columnTypes";
import { buildOrderCondition } from "./orderFilter";
import { PAGE_SIZE } from "./rows";
import { ordersTable } from "./tables/orders";

const NEWEST_FIRST = "orderedAt DESC, id DESC";

/** Returns the orders that match `filter`, each with its first `title` and its unit counts. */
async function selectSummaries(
    database,
    filter,
    { lastRow, sortOrder = NEWEST_FIRST, limit = PAGE_SIZE } = {},
) {
    const condition = await buildOrderCondition(database, filter, lastRow);
    // The inner query limits the rows first, so that items are read for one page only.
    const rows = await database.execute(
        `SELECT *,
            (SELECT title FROM orderItems WHERE orderId = orders.id ORDER BY lineIndex, id LIMIT 1) AS title,
            (SELECT coalesce(sum(quantity), 0) FROM orderItems WHERE orderId = orders.id) AS unitCount,
            (SELECT coalesce(sum(canceledQuantity), 0) FROM orderItems WHERE orderId = orders.id)
                AS canceledUnitCount
        FROM orders
        WHERE rowNumber IN (
            SELECT rowNumber FROM orders WHERE ${condition.sql} ORDER BY ${sortOrder} LIMIT ?
        )
        ORDER BY ${sortOrder}`,
        [...condition.parameters, limit],
    );
    return rows.map(row => decodeRow(ordersTable, row));
}

/** Returns one page of order summaries, newest first. */
export function listOrders(database, filter, lastRow) {
    return selectSummaries(database, filter, { lastRow });
}

/** listOrders, with each order's `day` and that day's `dayOrderCount` under the same filter. */
export async function listOrdersByDay(database, { filter, timeZone, lastRow }) {
    const orders = await listOrders(database, filter, lastRow);
    const days = orders.map(order => getLocalDay(order.orderedAt, timeZone));
    const countsByDay = new Map();
    days.forEach(day => countsByDay.set(day, (countsByDay.get(day) ?? 0) + 1));

    // Only the first and the last day of a page can have orders on other pages.
    if (lastRow) {
        countsByDay.set(lastRow.day, lastRow.dayOrderCount);
    }
    const lastDay = days[PAGE_SIZE - 1];
    if (lastDay) {
        const range = {
            start: getInstant(lastDay, "00:00", timeZone),
            end: getInstant(addDays(lastDay, 1), "00:00", timeZone),
        };
        countsByDay.set(
            lastDay,
            await countOrders(database, { ...filter, range }),
        );
    }
    return orders.map((order, index) => ({
        ...order,
        day: days[index],
        dayOrderCount: countsByDay.get(days[index]),
    }));
}

export function listOrderSummaries(database, orderIds) {
    return selectSummaries(
        database,
        { orderIds },
        {
            limit: orderIds.length,
        },
    );
}

export function listNewCancellations(database, limit) {
    return selectSummaries(
        database,
        { hasNewCancellation: true },
        {
            sortOrder: "canceledAt DESC",
            limit,
        },
    );
}

/** Returns { id, status, isPersonal } for every order that matches `filter`. */
export async function listOrderStates(database, filter) {
    const { sql, parameters } = await buildOrderCondition(database, filter);
    return database.execute(
        `SELECT id, status, isPersonal FROM orders WHERE ${sql}`,
        parameters,
    );
}

export async function listOrderIds(database, filter) {
    return (await listOrderStates(database, filter)).map(order => order.id);
}

export async function countOrders(database, filter) {
    const { sql, parameters } = await buildOrderCondition(database, filter);
    const [{ orderCount }] = await database.execute(
        `SELECT count(*) AS orderCount FROM orders WHERE ${sql}`,
        parameters,
    );
    return orderCount;
}

/** Returns { all, confirmed, shipped, delivered, canceled }. */
export async function countOrdersByStatus(database, filter) {
    const { sql, parameters } = await buildOrderCondition(database, filter);
    const rows = await database.execute(
        `SELECT status, count(*) AS orderCount FROM orders WHERE ${sql} GROUP BY status`,
        parameters,
    );
    const counts = {
        all: 0,
        confirmed: 0,
        shipped: 0,
        delivered: 0,
        canceled: 0,
    };
    for (const { status, orderCount } of rows) {
        counts[status] = orderCount;
        counts.all += orderCount;
    }
    return counts;
}

export function countMonthOrders(database, month, timeZone) {
    return countOrders(database, { range: getMonthRange(month, timeZone) });
}

export function countNewCancellations(database) {
    return countOrders(database, { hasNewCancellation: true });
}

export async function hasOrders(database) {
    const rows = await database.execute("SELECT 1 FROM orders LIMIT 1");
    return rows.length > 0;
}

/** Returns { month, orderCount } for each month that has orders, newest first. */
export async function listOrderMonths(database, timeZone) {
    const [{ firstInstant, lastInstant }] = await database.execute(
        `SELECT (SELECT min(orderedAt) FROM orders) AS firstInstant,
            (SELECT max(orderedAt) FROM orders) AS lastInstant`,
    );
    if (!firstInstant) {
        return [];
    }
    const [firstMonth, lastMonth] = [firstInstant, lastInstant].map(instant =>
        getMonth(getLocalDay(instant, timeZone)),
    );
    const ranges = [];
    for (
        let month = lastMonth;
        month >= firstMonth;
        month = addMonths(month, -1)
    ) {
        ranges.push({ month, ...getMonthRange(month, timeZone) });
    }
    const months = await database.execute(
        `SELECT value ->> 'month' AS month, (
            SELECT count(*) FROM orders
            WHERE orderedAt >= value ->> 'start' AND orderedAt < value ->> 'end'
        ) AS orderCount
        FROM json_each(?)`,
        [JSON.stringify(ranges)],
    );
    return months.filter(({ orderCount }) => orderCount > 0);
}

/** Returns the orders `orderIds`, oldest first, each with its `items` and `placeLabel`. */
export async function listOrdersWithItems(database, orderIds) {
    const rows = await database.execute(
        `SELECT orders.*, places.label AS placeLabel, (
            SELECT json_group_array(json_object(
                'id', id, 'lineIndex', lineIndex, 'title', title, 'variant', variant, 'sku', sku,
                'quantity', quantity, 'canceledQuantity', canceledQuantity, 'unitPrice', unitPrice
            ) ORDER BY lineIndex, id)
            FROM orderItems WHERE orderId = orders.id
        ) AS items
        FROM orders LEFT JOIN places ON places.id = shipToPlaceId
        WHERE orders.id IN (SELECT value FROM json_each(?))
        ORDER BY orderedAt`,
        [JSON.stringify(orderIds)],
    );
    return rows.map(row => ({
        ...decodeRow(ordersTable, row),
        items: JSON.parse(row.items),
    }));
}

export async function getOrder(database, orderId) {
    const [order] = await listOrdersWithItems(database, [orderId]);
    return order ?? null;
}
