import { includesUnits, subtractUnits } from "./allocations";
import { sumBy } from "./sums";

export function summarizeRefunds(refunds) {
    return {
        amount: sumBy(refunds, refund => refund.amount),
        fees: sumBy(refunds, refund => refund.returnedFees),
        restocks: refunds.flatMap(refund => refund.restocks),
    };
}

/** What is left of `sale` to refund and restock, leaving out the refund being edited. */
export function calculateRefundable(sale, editedRefundId) {
    const refunded = summarizeRefunds(
        sale.refunds.filter(({ id }) => id !== editedRefundId),
    );
    return {
        amount: sale.price - refunded.amount,
        fees: sale.fees - refunded.fees,
        portions: subtractUnits(sale.portions, refunded.restocks),
    };
}

export function isFullyRefunded(sale) {
    return sale.refunds.length > 0 && calculateRefundable(sale).amount <= 0;
}

/** Whether undoing the restocks of `refund` would leave one of the sale's lots negative. */
export function hasResoldUnits(sale, refund) {
    const remainingPortions = sale.lots.map(({ id, quantity }) => ({
        inventoryItemId: id,
        quantity,
    }));
    return !includesUnits(remainingPortions, refund.restocks);
}
