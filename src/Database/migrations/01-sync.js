export default [
    `CREATE TABLE syncState (
        cursor TEXT NOT NULL,
        isComplete INTEGER NOT NULL,
        lastSyncedAt TEXT
    )`,
    "INSERT INTO syncState VALUES ('', 0, NULL)",
    // `error` is null while a mutation is queued, and the server's reason once it is rejected.
    `CREATE TABLE mutations (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        id TEXT NOT NULL UNIQUE,
        entity TEXT NOT NULL,
        entityId TEXT NOT NULL,
        action TEXT NOT NULL,
        changedFields TEXT NOT NULL,
        localFields TEXT NOT NULL,
        error TEXT
    )`,
];
