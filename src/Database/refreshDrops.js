// A drop is two or more orders of one product from one retailer, each within a day of the next.
// Only the periods around changed orders are grouped again. CROSS JOIN fixes SQLite's join order.

const MAX_GAP_SECONDS = 24 * 60 * 60;
const MIN_ORDER_COUNT = 2;

const DELETE_STALE_CANDIDATES =
    "DELETE FROM dropCandidates WHERE orderId IN staleOrders";

const INSERT_CANDIDATES = `INSERT INTO dropCandidates
    SELECT retailerKey || '|' || coalesce(productKey, titleKey) AS groupKey,
        unixepoch(orderedAt),
        orders.id,
        min(orderItems.id),
        status = 'canceled' OR sum(quantity - canceledQuantity) <= 0
    FROM orders
    CROSS JOIN orderItems ON orderId = orders.id
    LEFT JOIN productAliases USING (titleKey)
    WHERE orders.id IN staleOrders AND NOT isPersonal
    GROUP BY orders.id, groupKey`;

const OVERLAPS_STALE_RANGE = `drops.groupKey = stale.groupKey
    AND drops.endTime >= stale.startTime AND drops.startTime <= stale.endTime`;

const EXTEND_RANGES_TO_NEIGHBORS = `UPDATE staleDropRanges
    SET startTime = startTime - ${MAX_GAP_SECONDS}, endTime = endTime + ${MAX_GAP_SECONDS}`;

const EXTEND_RANGES_TO_WHOLE_DROPS = `UPDATE staleDropRanges AS stale
    SET (startTime, endTime) = (
        SELECT min(stale.startTime, min(drops.startTime)), max(stale.endTime, max(drops.endTime))
        FROM drops WHERE ${OVERLAPS_STALE_RANGE}
    )
    WHERE EXISTS (SELECT 1 FROM drops WHERE ${OVERLAPS_STALE_RANGE})`;

const DELETE_STALE_DROPS = `DELETE FROM drops WHERE id IN (
    SELECT id FROM staleDropRanges AS stale CROSS JOIN drops ON ${OVERLAPS_STALE_RANGE}
)`;

const INSERT_DROPS = `WITH gaps AS (
        SELECT candidate.*,
            orderTime - lag(orderTime) OVER (PARTITION BY groupKey ORDER BY orderTime) AS gapSeconds
        FROM staleDropRanges CROSS JOIN dropCandidates AS candidate USING (groupKey)
        WHERE orderTime BETWEEN startTime AND endTime
    ), numberedCandidates AS (
        SELECT *, count(*) FILTER (WHERE gapSeconds > ${MAX_GAP_SECONDS})
            OVER (PARTITION BY groupKey ORDER BY orderTime) AS dropIndex
        FROM gaps
    ), newDrops AS (
        SELECT groupKey, min(orderTime) AS startTime, max(orderTime), count(*), sum(isCanceled)
        FROM numberedCandidates
        GROUP BY groupKey, dropIndex HAVING count(*) >= ${MIN_ORDER_COUNT}
    )
    INSERT INTO drops
    SELECT (
        SELECT min(orderItemId) FROM dropCandidates
        WHERE groupKey = newDrops.groupKey AND orderTime = startTime
    ), *
    FROM newDrops`;

/** Updates the drops that the orders in `staleOrders` were in, or now belong to. */
export async function refreshDrops(transaction) {
    for (const statement of [
        DELETE_STALE_CANDIDATES,
        INSERT_CANDIDATES,
        EXTEND_RANGES_TO_NEIGHBORS,
        EXTEND_RANGES_TO_WHOLE_DROPS,
        DELETE_STALE_DROPS,
        INSERT_DROPS,
        "DELETE FROM staleDropRanges",
    ]) {
        await transaction.execute(statement);
    }
}
