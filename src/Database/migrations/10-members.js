export default [
    `CREATE TABLE members (
        id TEXT PRIMARY KEY,
        userId TEXT,
        displayName TEXT,
        invitedEmail TEXT,
        role TEXT,
        status TEXT,
        createdAt TEXT,
        isOverSeatLimit INTEGER
    )`,
];
