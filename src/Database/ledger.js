// Totals of sales, refunds and adjustments. A range is { startDay, endDay }, both inclusive.
import { summarizeLedger } from "../Domain/profit";

/** Returns a Map from each value of `keyName` in `rows` to the summary of its rows. */
export function summarizeGroups(rows, keyName) {
    const rowsByKey = new Map(rows.map(row => [row[keyName], []]));
    rows.forEach(row => rowsByKey.get(row[keyName]).push(row));
    return new Map(
        [...rowsByKey].map(([key, group]) => [key, summarizeLedger(group)]),
    );
}

function listMonthRows(database, { startDay, endDay }) {
    return database.execute(
        `SELECT substr(day, 1, 7) AS month, kind, sum(rowCount) AS rowCount,
            sum(quantity) AS quantity, sum(revenue) AS revenue, sum(fees) AS fees,
            sum(shippingCost) AS shippingCost, sum(cost) AS cost
        FROM ledgerDays WHERE day BETWEEN ? AND ?
        GROUP BY month, kind, needsCost`,
        [startDay, endDay],
    );
}

export async function getLedgerSummary(database, range) {
    return summarizeLedger(await listMonthRows(database, range));
}

export function getMonthSummary(database, month) {
    return getLedgerSummary(database, {
        startDay: `${month}-01`,
        endDay: `${month}-31`,
    });
}

/** Returns a Map of summaries by month. A month without entries is absent. */
export async function getSummariesByMonth(database, range) {
    return summarizeGroups(await listMonthRows(database, range), "month");
}
