// The profit formula. Every screen and export gets its figures from this module.
import { sumBy } from "./sums";
import { formatNumber } from "./text";

/**
 * @typedef {object} LedgerAmounts The cents of one ledger entry, or the sums of several.
 * @property {number} revenue A sale's price, a refund's negated amount, or the amount recovered.
 * @property {number} fees Negative where a refund returned them.
 * @property {number} shippingCost
 * @property {?number} cost Of the units that left inventory: negative for a restock, null if unknown.
 */

function needsCost({ cost }) {
    return cost === null;
}

export function calculatePayout({ revenue, fees }) {
    return revenue - fees;
}

function calculateProceeds(amounts) {
    return calculatePayout(amounts) - amounts.shippingCost;
}

/**
 * @param {LedgerAmounts} amounts
 * @returns {?number} Null while the cost is unknown.
 */
export function calculateProfit(amounts) {
    return needsCost(amounts)
        ? null
        : calculateProceeds(amounts) - amounts.cost;
}

/** Returns the LedgerAmounts of `entries` together, such as a sale and its refunds. */
export function combineEntries(entries) {
    return {
        revenue: sumBy(entries, entry => entry.revenue),
        fees: sumBy(entries, entry => entry.fees),
        shippingCost: sumBy(entries, entry => entry.shippingCost),
        cost: entries.some(needsCost)
            ? null
            : sumBy(entries, entry => entry.cost),
    };
}

/** Profit as a whole percentage of the cost, or null without a cost. */
export function calculateReturnPercent(amounts) {
    return amounts.cost
        ? Math.round((calculateProfit(amounts) * 100) / amounts.cost)
        : null;
}

/** -12 → "−12%" */
export function formatPercent(percent) {
    return `${percent < 0 ? "−" : ""}${formatNumber(Math.abs(percent))}%`;
}

/**
 * Adds up rows of `ledgerEntries`, `ledgerDays` or `ledgerProducts`. Entries that need a cost count
 * in every figure but `costOfGoods` and `profit`, so that
 * profit = grossSales − refunds − fees − shippingCost − costOfGoods − uncostedProceeds.
 */
export function summarizeLedger(rows) {
    const countEntries = selectedRows =>
        sumBy(selectedRows, row => row.rowCount ?? 1);

    const sales = rows.filter(row => row.kind === "sale");
    const refunds = rows.filter(row => row.kind === "refund");
    const salesAndRefunds = [...sales, ...refunds];
    const costedRows = rows.filter(row => !needsCost(row));
    const getRecoveredAmount = row =>
        ["return", "write_off"].includes(row.kind) ? row.revenue : 0;

    return {
        saleCount: countEntries(sales),
        soldQuantity: sumBy(salesAndRefunds, row => row.quantity),
        grossSales: sumBy(sales, row => row.revenue),
        refunds: sumBy(refunds, row => -row.revenue),
        fees: sumBy(salesAndRefunds, row => row.fees),
        payout: sumBy(salesAndRefunds, calculatePayout),
        shippingCost: sumBy(sales, row => row.shippingCost),
        recoveredAmount: sumBy(costedRows, getRecoveredAmount),
        costOfGoods: sumBy(
            costedRows,
            row => row.cost - getRecoveredAmount(row),
        ),
        uncostedProceeds: sumBy(
            salesAndRefunds.filter(needsCost),
            calculateProceeds,
        ),
        needsCostCount: countEntries(sales.filter(needsCost)),
        profit: sumBy(costedRows, calculateProfit),
    };
}
