// The profit formula. Every screen and export gets its figures from this module.

/**
 * @typedef {object} LedgerAmounts The cents of one ledger entry, or the sums of several.
 * @property {number} revenue A sale's price, a refund's negated amount, or the amount recovered.
 * @property {number} fees Negative where a refund returned them.
 * @property {number} shippingCost
 * @property {?number} cost Of the units that left inventory: negative for a restock, null if unknown.
 */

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
    return amounts.cost === null
        ? null
        : calculateProceeds(amounts) - amounts.cost;
}

/** Profit as a whole percentage of the cost, or null without a cost. */
export function calculateReturnPercent(amounts) {
    return amounts.cost
        ? Math.round((calculateProfit(amounts) * 100) / amounts.cost)
        : null;
}

/**
 * Adds up rows of `ledgerEntries`, `ledgerDays` or `ledgerProducts`. Entries that need a cost count
 * in every figure but `costOfGoods` and `profit`, so that
 * profit = grossSales − refunds − fees − shippingCost − costOfGoods − uncostedProceeds.
 */
export function summarizeLedger(rows) {
    const sumValues = (selectedRows, getValue) =>
        selectedRows.reduce((total, row) => total + getValue(row), 0);
    const countEntries = selectedRows =>
        sumValues(selectedRows, row => row.rowCount ?? 1);
    const needsCost = row => row.cost === null;

    const sales = rows.filter(row => row.kind === "sale");
    const refunds = rows.filter(row => row.kind === "refund");
    const salesAndRefunds = [...sales, ...refunds];
    const costedRows = rows.filter(row => !needsCost(row));
    const getRecoveredAmount = row =>
        ["return", "write_off"].includes(row.kind) ? row.revenue : 0;

    return {
        saleCount: countEntries(sales),
        soldQuantity: sumValues(salesAndRefunds, row => row.quantity),
        grossSales: sumValues(sales, row => row.revenue),
        refunds: sumValues(refunds, row => -row.revenue),
        fees: sumValues(salesAndRefunds, row => row.fees),
        payout: sumValues(salesAndRefunds, calculatePayout),
        shippingCost: sumValues(sales, row => row.shippingCost),
        recoveredAmount: sumValues(costedRows, getRecoveredAmount),
        costOfGoods: sumValues(
            costedRows,
            row => row.cost - getRecoveredAmount(row),
        ),
        uncostedProceeds: sumValues(
            salesAndRefunds.filter(needsCost),
            calculateProceeds,
        ),
        needsCostCount: countEntries(sales.filter(needsCost)),
        profit: sumValues(costedRows, calculateProfit),
    };
}
