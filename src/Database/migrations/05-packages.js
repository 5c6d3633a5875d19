import { buildOrderLinkTable } from "./orderLinks";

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
    ...buildOrderLinkTable({
        table: "packageOrders",
        source: "packages",
        idColumn: "packageId",
    }),
];
