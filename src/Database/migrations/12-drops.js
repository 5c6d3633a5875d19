// Drops are derived on the phone and never sync. refreshDrops keeps these tables current.
// A `groupKey` stands for one retailer and product; times are Unix seconds.
import { buildRefreshTriggers } from "./triggers";

// An order with two products can be in two drops. It counts once, and as canceled only if it is
// canceled in both, so each write subtracts the order from the totals and then adds it again.
function buildTotalsTriggers(event, row) {
    return Object.entries({ BEFORE: "-", AFTER: "+" }).map(
        ([timing, sign]) =>
            `CREATE TRIGGER dropOrders_${timing}_${event} ${timing} ${event} ON dropOrders BEGIN
                UPDATE dropTotals SET (placedCount, canceledCount) = (
                    SELECT placedCount ${sign} (count(*) > 0),
                        canceledCount ${sign} coalesce(min(isCanceled), 0)
                    FROM dropOrders WHERE orderId = ${row}.orderId
                );
            END`,
    );
}

export default [
    // One row per product of each order that is not personal.
    `CREATE TABLE dropCandidates (
        groupKey TEXT,
        orderTime INTEGER,
        orderId TEXT,
        orderItemId TEXT,
        isCanceled INTEGER,
        PRIMARY KEY (groupKey, orderTime, orderId)
    ) WITHOUT ROWID`,
    "CREATE INDEX dropCandidatesByOrder ON dropCandidates (orderId)",
    ...buildRefreshTriggers({
        source: "productAliases",
        target: "staleOrders",
        buildStatements: row => [
            `INSERT INTO staleOrders SELECT orderId FROM orderItems WHERE titleKey = ${row}.titleKey
            ON CONFLICT DO NOTHING`,
        ],
    }),

    // The period of each group in which the open transaction has changed a candidate.
    `CREATE TABLE staleDropRanges (
        groupKey TEXT PRIMARY KEY,
        startTime INTEGER,
        endTime INTEGER
    ) WITHOUT ROWID`,
    ...buildRefreshTriggers({
        source: "dropCandidates",
        target: "staleDropRanges",
        buildStatements: row => [
            `INSERT INTO staleDropRanges VALUES (${row}.groupKey, ${row}.orderTime, ${row}.orderTime)
            ON CONFLICT DO UPDATE SET
                startTime = min(startTime, excluded.startTime),
                endTime = max(endTime, excluded.endTime)`,
        ],
    }),

    // A drop's `id` is that of the item in its first order, which also names it.
    `CREATE TABLE drops (
        id TEXT PRIMARY KEY,
        groupKey TEXT,
        startTime INTEGER,
        endTime INTEGER,
        placedCount INTEGER,
        canceledCount INTEGER
    )`,
    "CREATE INDEX dropsByTime ON drops (startTime, id)",
    "CREATE INDEX dropsByGroup ON drops (groupKey, endTime, startTime)",

    `CREATE TABLE dropOrders (
        dropId TEXT,
        orderId TEXT,
        isCanceled INTEGER,
        PRIMARY KEY (dropId, orderId)
    ) WITHOUT ROWID`,
    "CREATE INDEX dropOrdersByOrder ON dropOrders (orderId, isCanceled)",
    `CREATE TRIGGER dropInserted AFTER INSERT ON drops BEGIN
        INSERT INTO dropOrders SELECT new.id, orderId, isCanceled FROM dropCandidates
        WHERE groupKey = new.groupKey AND orderTime BETWEEN new.startTime AND new.endTime;
    END`,
    `CREATE TRIGGER dropDeleted AFTER DELETE ON drops BEGIN
        DELETE FROM dropOrders WHERE dropId = old.id;
    END`,

    "CREATE TABLE dropTotals (placedCount INTEGER, canceledCount INTEGER)",
    "INSERT INTO dropTotals VALUES (0, 0)",
    ...buildTotalsTriggers("INSERT", "new"),
    ...buildTotalsTriggers("DELETE", "old"),
];
