import { addMonths } from "../Domain/dates";
import { deductExpenses } from "../Domain/netProfit";
import { getPeriodRange, getYear, listMonths } from "../Domain/periods";
import { summarizeLedger } from "../Domain/profit";
import { sumBy } from "../Domain/sums";
import { getExpenseTotalsByPeriod, listCategoryTotals } from "./expenses";
import { getLedgerSummary, getSummariesByMonth } from "./ledger";

const TREND_MONTH_COUNT = 5;

/** Returns the ledger summary of `range` with its `categoryTotals`, `expenseTotal` and `netProfit`. */
export async function getProfitSummary(database, range) {
    const ledgerSummary = await getLedgerSummary(database, range);
    const categoryTotals = await listCategoryTotals(database, range);
    const expenseTotal = sumBy(categoryTotals, total => total.amount);
    return { ...deductExpenses(ledgerSummary, expenseTotal), categoryTotals };
}

async function listMonthSummaries(database, firstMonth, monthCount) {
    const months = listMonths(firstMonth, monthCount);
    const ledgerSummaries = await getSummariesByMonth(database, {
        startDay: getPeriodRange(firstMonth).startDay,
        endDay: getPeriodRange(months.at(-1)).endDay,
    });
    const expenseTotals = await getExpenseTotalsByPeriod(database);
    return months.map(month => ({
        month,
        ...deductExpenses(
            ledgerSummaries.get(month) ?? summarizeLedger([]),
            expenseTotals.get(month) ?? 0,
        ),
    }));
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
