export default [
    `CREATE TABLE inboxes (
        id TEXT PRIMARY KEY,
        provider TEXT,
        address TEXT,
        imapHost TEXT,
        imapPort INTEGER,
        status TEXT,
        lastScanAt TEXT,
        lastError TEXT,
        scannedSince TEXT,
        isScanning INTEGER,
        scanReadCount INTEGER,
        scanTotalCount INTEGER,
        isPausedByPlan INTEGER
    )`,
];
