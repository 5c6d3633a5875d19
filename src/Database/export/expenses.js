import { createSqlDataSet } from "./createSqlDataSet";

export const expensesDataSet = createSqlDataSet({
    columns: {
        date: ["Date", "text"],
        category: ["Category", "text"],
        amount: ["Amount", "amount"],
        currency: ["Currency", "text"],
        note: ["Note", "text"],
    },
    selection: "date, category, amount, note",
    source: "expenses",
    keyColumn: "expenses.rowid",
    condition: "date BETWEEN startDay AND endDay",
    sortOrder: "date, createdAt, id",
});
