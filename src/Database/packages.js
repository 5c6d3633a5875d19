import {
    getStaleCutoff,
    PACKAGE_GROUP_TITLES,
    selectPackedItems,
} from "../Domain/packages";
import { decodeRow } from "./columnTypes";
import { listOrdersWithItems } from "./orders";
import { PAGE_SIZE } from "./rows";
import { packagesTable, UNKNOWN_ETA_KEY } from "./tables/packages";

// A package whose ETA is still ahead is not stale, however old its last event is.
const IS_STALE = `(lastActivityAt < ? AND (sortKey < ? OR sortKey = '${UNKNOWN_ETA_KEY}'))`;

/**
 * @typedef {object} PackageFilter
 * @property {"today" | "inTransit" | "delivered" | "exception" | "stale"} group The groups are disjoint.
 * @property {"inbound" | "outbound"} [direction] Defaults to inbound.
 * @property {{today: string, timeZone: string}} calendar
 */

/** @param {PackageFilter} filter */
function buildCondition({ group, direction = "inbound", calendar }) {
    const { today } = calendar;
    const cutoff = getStaleCutoff(calendar);
    const [sql, ...parameters] = {
        today: ["phase = 'open' AND sortKey = ?", today],
        inTransit: [
            `phase = 'open' AND sortKey != ? AND NOT ${IS_STALE}`,
            today,
            cutoff,
            today,
        ],
        stale: [`phase = 'open' AND ${IS_STALE}`, cutoff, today],
        delivered: ["phase = 'delivered'"],
        exception: ["phase = 'exception'"],
    }[group];
    return {
        sql: `direction = ? AND ${sql}`,
        parameters: [direction, ...parameters],
    };
}

/** Returns packages with their `placeLabel`, and the `retailer` and `itemTitle` that name them. */
export async function selectPackages(database, clauses, parameters) {
    const rows = await database.execute(
        `SELECT packages.*,
            (SELECT label FROM places WHERE id = packages.placeId) AS placeLabel,
            (SELECT retailer FROM orders WHERE id = packages.orderIds ->> 0) AS retailer,
            coalesce(
                (SELECT title FROM orderItems WHERE id = packages.orderItemIds ->> 0),
                (SELECT title FROM orderItems WHERE orderId = packages.orderIds ->> 0
                    ORDER BY canceledQuantity = quantity, lineIndex, id LIMIT 1),
                (SELECT title FROM sales WHERE id = packages.saleId)
            ) AS itemTitle
        FROM packages ${clauses}`,
        parameters,
    );
    return rows.map(row => decodeRow(packagesTable, row));
}

/** Lists one page of a group: open packages by ETA, and the others newest first. */
export function listPackages(
    database,
    { lastRow = null, limit = PAGE_SIZE, ...filter },
) {
    const { sql, parameters } = buildCondition(filter);
    const isNewestFirst = ["delivered", "exception"].includes(filter.group);
    const [order, comparison] = isNewestFirst ? ["DESC", "<"] : ["ASC", ">"];
    return selectPackages(
        database,
        `WHERE ${sql} ${lastRow ? `AND (sortKey, id) ${comparison} (?, ?)` : ""}
        ORDER BY sortKey ${order}, id ${order} LIMIT ?`,
        [
            ...parameters,
            ...(lastRow ? [lastRow.sortKey, lastRow.id] : []),
            limit,
        ],
    );
}

export async function listPackageIds(database, filter) {
    const { sql, parameters } = buildCondition(filter);
    const rows = await database.execute(
        `SELECT id FROM packages WHERE ${sql}`,
        parameters,
    );
    return rows.map(row => row.id);
}

export async function countPackages(database, filter) {
    const { sql, parameters } = buildCondition(filter);
    // Delivered packages accumulate without bound, so triggers count them.
    const [{ packageCount }] = await database.execute(
        filter.group === "delivered"
            ? `SELECT coalesce(sum(rowCount), 0) AS packageCount FROM packageCounts WHERE ${sql}`
            : `SELECT count(*) AS packageCount FROM packages WHERE ${sql}`,
        parameters,
    );
    return packageCount;
}

/** Returns { today, inTransit, delivered, exception, stale }. */
export async function countPackagesByGroup(database, { direction, calendar }) {
    const counts = {};
    for (const group of [...Object.keys(PACKAGE_GROUP_TITLES), "stale"]) {
        counts[group] = await countPackages(database, {
            group,
            direction,
            calendar,
        });
    }
    return counts;
}

export async function countPackagesByPlace(database, filter) {
    const { sql, parameters } = buildCondition(filter);
    const rows = await database.execute(
        `SELECT placeId, count(*) AS packageCount FROM packages WHERE ${sql} GROUP BY placeId`,
        parameters,
    );
    return new Map(rows.map(row => [row.placeId, row.packageCount]));
}

export function listOrderPackages(database, orderId) {
    return selectPackages(
        database,
        "WHERE id IN (SELECT packageId FROM packageOrders WHERE orderId = ?) ORDER BY createdAt, id",
        [orderId],
    );
}

/** Lists the newest open packages whose store printed no tracking number. */
export function listUnnumberedPackages(database) {
    return selectPackages(
        database,
        `WHERE direction = 'inbound' AND phase = 'open' AND trackingNumber = '' AND NOT isStorePickup
        ORDER BY lastActivityAt DESC LIMIT ?`,
        [PAGE_SIZE],
    );
}

export async function getPackage(database, id) {
    const [parcel] = await selectPackages(database, "WHERE id = ?", [id]);
    return parcel ?? null;
}

/** getPackage with its `orders`, whose `items` are those inside the package. */
export async function getPackageWithContents(database, id) {
    const parcel = await getPackage(database, id);
    if (!parcel) {
        return null;
    }
    // A packer's package has no `orderIds`.
    const orders = await listOrdersWithItems(database, parcel.orderIds ?? []);
    return {
        ...parcel,
        orders: orders.map(order => ({
            ...order,
            items: selectPackedItems(parcel, order.items),
        })),
    };
}

export async function hasPackages(database, direction) {
    const rows = await database.execute(
        "SELECT 1 FROM packages WHERE direction = ? LIMIT 1",
        [direction],
    );
    return rows.length > 0;
}

/** Returns the package with the longest of `trackingNumbers`, or null. */
export async function findPackageByNumber(database, trackingNumbers) {
    const [parcel] = await selectPackages(
        database,
        `WHERE trackingNumber IN (SELECT value FROM json_each(?))
        ORDER BY length(trackingNumber) DESC LIMIT 1`,
        [JSON.stringify(trackingNumbers)],
    );
    return parcel ?? null;
}
