import { buildSumTriggers } from "./triggers";

export default [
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
