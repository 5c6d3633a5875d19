import {
    buildRefresh,
    buildRefreshTriggers,
    buildSumTriggers,
} from "./triggers";

const expenses = [
    `CREATE TABLE expenses (
        id TEXT PRIMARY KEY,
        category TEXT,
        amount INTEGER,
        date TEXT,
        note TEXT,
        createdAt TEXT
    )`,
    "CREATE INDEX expensesByDate ON expenses (date, createdAt, id)",
    `CREATE TABLE expenseDays (
        date TEXT,
        category TEXT,
        rowCount INTEGER,
        amount INTEGER,
        PRIMARY KEY (date, category)
    ) WITHOUT ROWID`,
    ...buildSumTriggers({
        source: "expenses",
        target: "expenseDays",
        keys: ["date", "category"],
        sums: ["amount"],
    }),
];

// The lot movements that are dated before their lot's purchase, which the tax summary reports.
const earlyMovements = [
    `CREATE TABLE earlyMovements (
        inventoryItemId TEXT,
        entryId TEXT,
        day TEXT,
        purchasedOn TEXT,
        PRIMARY KEY (inventoryItemId, entryId)
    ) WITHOUT ROWID`,
    `CREATE VIEW currentEarlyMovements AS
        SELECT inventoryItemId, entryId, day, purchasedOn
        FROM lotMovements JOIN inventoryItems ON id = inventoryItemId
        WHERE day < purchasedOn`,
    ...buildEarlyMovementTriggers(
        "inventoryItems",
        row => `inventoryItemId = ${row}.id`,
    ),
    ...buildEarlyMovementTriggers(
        "lotMovements",
        row =>
            `inventoryItemId = ${row}.inventoryItemId AND entryId = ${row}.entryId`,
    ),
];

function buildEarlyMovementTriggers(source, buildCondition) {
    const target = "earlyMovements";
    return buildRefreshTriggers({
        source,
        target,
        buildStatements: row =>
            buildRefresh(
                target,
                ["currentEarlyMovements"],
                buildCondition(row),
            ),
    });
}

export default [...expenses, ...earlyMovements];
