export default [
    `CREATE TABLE alerts (
        id TEXT PRIMARY KEY,
        kind TEXT,
        orderId TEXT,
        packageId TEXT,
        inboxId TEXT,
        title TEXT,
        body TEXT,
        groupTitle TEXT,
        createdAt TEXT,
        isRead INTEGER
    )`,
    "CREATE INDEX alertsByDate ON alerts (createdAt, id)",
    `CREATE TABLE alertPreferences (
        id TEXT PRIMARY KEY,
        mutedKinds TEXT,
        hasPickupReminders INTEGER,
        hasEmailCopy INTEGER,
        readUntil TEXT
    )`,
    `CREATE TABLE reminders (
        id TEXT PRIMARY KEY,
        packageId TEXT,
        remindAt TEXT,
        done INTEGER,
        createdAt TEXT
    )`,
    "CREATE INDEX remindersByPackage ON reminders (packageId)",
    "CREATE INDEX remindersNotDone ON reminders (packageId) WHERE NOT done",

    // This phone's notifications. These tables outlast a full sync, so none is shown twice.
    "CREATE TABLE alertNotifications (alertId TEXT PRIMARY KEY, isPending INTEGER) WITHOUT ROWID",
    "CREATE INDEX alertNotificationsPending ON alertNotifications (alertId) WHERE isPending",
    `CREATE TABLE reminderNotifications (
        reminderId TEXT,
        dueAt TEXT,
        PRIMARY KEY (dueAt, reminderId)
    ) WITHOUT ROWID`,
    // Only an alert created since the previous sync is news, and the first sync has no previous one.
    // The day's margin covers the difference between the phone's clock and the server's.
    `CREATE TRIGGER alertInserted AFTER INSERT ON alerts
        BEGIN
            INSERT INTO alertNotifications VALUES (new.id, EXISTS (
                SELECT 1 FROM syncState
                WHERE julianday(new.createdAt) > julianday(lastSyncedAt, '-1 day')
            )) ON CONFLICT DO NOTHING;
        END`,
];
