import { getCurrentInstant } from "../Domain/dates";
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { PAGE_SIZE } from "./rows";
import { expensesTable } from "./tables/expenses";

/** Returns a page of the expenses in a range, newest first. */
export function listExpenses(database, { startDay, endDay }, lastExpense) {
    const [upperBound, ...boundValues] = lastExpense
        ? [
              "(date, createdAt, id) < (?, ?, ?)",
              lastExpense.date,
              lastExpense.createdAt,
              lastExpense.id,
          ]
        : ["date <= ?", endDay];
    return database.execute(
        `SELECT * FROM expenses WHERE date >= ? AND ${upperBound}
        ORDER BY date DESC, createdAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
        [startDay, ...boundValues],
    );
}

/** Returns { category, amount, expenseCount } for each category in a range, largest first. */
export function listCategoryTotals(database, { startDay, endDay }) {
    return database.execute(
        `SELECT category, sum(amount) AS amount, sum(rowCount) AS expenseCount
        FROM expenseDays WHERE date BETWEEN ? AND ?
        GROUP BY category ORDER BY sum(amount) DESC, category`,
        [startDay, endDay],
    );
}

/** Returns a Map from each year and month that has expenses to their total. */
export async function getExpenseTotalsByPeriod(database) {
    const rows = await database.execute(
        `SELECT substr(date, 1, 4) AS period, sum(amount) AS amount FROM expenseDays GROUP BY 1
        UNION ALL
        SELECT substr(date, 1, 7), sum(amount) FROM expenseDays GROUP BY 1`,
    );
    return new Map(rows.map(({ period, amount }) => [period, amount]));
}

export function createExpense(transaction, fields) {
    return createRow(transaction, expensesTable, fields, {
        createdAt: getCurrentInstant(),
    });
}

export function updateExpense(transaction, { id, ...fields }) {
    return updateRow(transaction, expensesTable, id, fields);
}

export function deleteExpense(transaction, id) {
    return deleteRow(transaction, expensesTable, id);
}
