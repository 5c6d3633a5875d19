export default [
    `CREATE TABLE places (
        id TEXT PRIMARY KEY,
        label TEXT,
        addressText TEXT,
        postalCode TEXT
    )`,
];
