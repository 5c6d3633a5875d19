import { buildOrderLinkTable } from "./orderLinks";

function buildCountChange(row, change) {
    return `INSERT INTO packageCounts VALUES (${row}.direction, ${row}.phase, ${change})
        ON CONFLICT DO UPDATE SET rowCount = rowCount + excluded.rowCount;
        DELETE FROM packageCounts WHERE rowCount = 0;`;
}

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
    "CREATE INDEX packagesUnnumbered ON packages (direction, phase, lastActivityAt) WHERE trackingNumber = ''",
    "CREATE INDEX packagesBySale ON packages (saleId) WHERE saleId IS NOT NULL",
    ...buildOrderLinkTable({
        table: "packageOrders",
        source: "packages",
        idColumn: "packageId",
    }),
    "CREATE TABLE packageCounts (direction TEXT, phase TEXT, rowCount INTEGER, PRIMARY KEY (direction, phase))",
    `CREATE TRIGGER packageInserted AFTER INSERT ON packages
        BEGIN ${buildCountChange("new", 1)} END`,
    `CREATE TRIGGER packageUpdated AFTER UPDATE ON packages
        BEGIN ${buildCountChange("old", -1)} ${buildCountChange("new", 1)} END`,
    `CREATE TRIGGER packageDeleted AFTER DELETE ON packages
        BEGIN ${buildCountChange("old", -1)} END`,
];
