// Profit after expenses, as the Dashboard, Profit, Taxes and Export show it.
import { formatCount } from "./text";

/** Adds `expenseTotal` and `netProfit` to a result of summarizeLedger. */
export function deductExpenses(ledgerSummary, expenseTotal) {
    return {
        ...ledgerSummary,
        expenseTotal,
        netProfit: ledgerSummary.profit - expenseTotal,
    };
}

/** Returns a whole percentage, or null where `previousProfit` is no basis for one. */
export function calculateChangePercent(previousProfit, profit) {
    return previousProfit > 0
        ? Math.round(((profit - previousProfit) * 100) / previousProfit)
        : null;
}

/** "2 sales need a cost" */
export function describeUncostedSales(saleCount) {
    return `${formatCount(saleCount, "sale needs", "sales need")} a cost`;
}
