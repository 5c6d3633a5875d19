import { addMonths } from "../Domain/dates";
import { deductExpenses } from "../Domain/netProfit";
import { getPeriodRange, getYear, listMonths } from "../Domain/periods";
import { listCategoryTotals } from "./expenses";
import { getLedgerSummary } from "./ledger";

const TREND_MONTH_COUNT = 5;

/** Returns the ledger summary of `range` with its `expenseTotal` and `netProfit`. */
export async function getProfitSummary(database, range) {
    return deductExpenses(
        await getLedgerSummary(database, range),
        await listCategoryTotals(database, range),
    );
}

function listMonthSummaries(database, firstMonth, monthCount) {
    return Promise.all(
        listMonths(firstMonth, monthCount).map(async month => ({
            month,
            ...(await getProfitSummary(database, getPeriodRange(month))),
        })),
    );
}

/** Returns the summary of `year`, with those of its twelve `months`. */
export async function getYearProfit(database, year) {
    return {
        ...(await getProfitSummary(database, getPeriodRange(year))),
        months: await listMonthSummaries(database, `${year}-01`, 12),
    };
}

/** Returns the summaries of the recent `months` that end with `lastMonth`. */
export async function getProfitTrend(database, lastMonth) {
    const sales = await database.execute("SELECT 1 FROM sales LIMIT 1");
    return {
        hasSales: sales.length > 0,
        months: await listMonthSummaries(
            database,
            addMonths(lastMonth, 1 - TREND_MONTH_COUNT),
            TREND_MONTH_COUNT,
        ),
    };
}

/** Returns the current year and each year with a purchase, ledger entry or expense, newest first. */
export async function listActiveYears(database, today) {
    const rows = await database.execute(
        `SELECT ? AS year
        UNION SELECT substr(day, 1, 4) FROM ledgerDays
        UNION SELECT substr(date, 1, 4) FROM expenseDays
        UNION SELECT substr(purchasedOn, 1, 4) FROM inventoryItems GROUP BY purchasedOn
        ORDER BY year DESC`,
        [getYear(today)],
    );
    return rows.map(row => row.year);
}
