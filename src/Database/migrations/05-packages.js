const LINK_ORDERS = `INSERT INTO packageOrders (orderId, packageId)
    SELECT DISTINCT value, new.id FROM json_each(new.orderIds);`;
const UNLINK_ORDERS = `DELETE FROM packageOrders
    WHERE orderId IN (SELECT value FROM json_each(old.orderIds)) AND packageId = old.id;`;

export default [
    `CREATE TABLE packages (
        id TEXT PRIMARY KEY,
        direction TEXT,
        status TEXT,
        phase TEXT,
        sortKey TEXT,
        lastActivityAt TEXT,
        orderIds TEXT,
        orderItemIds TEXT,
        saleId TEXT,
        carrier TEXT,
        trackingNumber TEXT,
        eta TEXT,
        placeId TEXT,
        destinationText TEXT,
        isStorePickup INTEGER,
        createdAt TEXT,
        lastEventAt TEXT,
        deliveredAt TEXT,
        lastPolledAt TEXT,
        isTrackingUnreachable INTEGER,
        events TEXT
    )`,
    `CREATE INDEX packagesByPhase
        ON packages (direction, phase, sortKey, id, lastActivityAt, placeId)`,
    "CREATE INDEX packagesByTrackingNumber ON packages (trackingNumber)",
    "CREATE INDEX packagesBySale ON packages (saleId) WHERE saleId IS NOT NULL",
    // An index of `orderIds`, which finds an order's packages.
    `CREATE TABLE packageOrders (
        orderId TEXT,
        packageId TEXT,
        PRIMARY KEY (orderId, packageId)
    ) WITHOUT ROWID`,
    `CREATE TRIGGER packageInserted AFTER INSERT ON packages
        BEGIN ${LINK_ORDERS} END`,
    `CREATE TRIGGER packageOrdersUpdated AFTER UPDATE ON packages
        WHEN old.orderIds IS NOT new.orderIds
        BEGIN ${UNLINK_ORDERS} ${LINK_ORDERS} END`,
    `CREATE TRIGGER packageDeleted AFTER DELETE ON packages
        BEGIN ${UNLINK_ORDERS} END`,
];
