export default [
    `CREATE TABLE labels (
        id TEXT PRIMARY KEY,
        saleId TEXT,
        packageId TEXT,
        source TEXT,
        carrier TEXT,
        service TEXT,
        trackingNumber TEXT,
        cost INTEGER,
        isSharedWithPackers INTEGER,
        createdAt TEXT
    )`,
    "CREATE INDEX labelsBySale ON labels (saleId)",
    "CREATE INDEX labelsByTrackingNumber ON labels (trackingNumber)",
    "CREATE INDEX labelsByCreation ON labels (createdAt, id)",
];
