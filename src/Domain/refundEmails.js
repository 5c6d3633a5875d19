import { parseDecimal } from "./money";
import { calculateSubtotal } from "./orders";

/** Splits the refund across the email's lines by value. Returns undefined where a price is missing. */
function calculateRefundShare({ refundAmount, refundItems }, lineIndex) {
    if (refundAmount === null || refundItems.length <= 1) {
        return refundAmount ?? undefined;
    }
    const lines = refundItems.map(({ quantity, unitPrice }) => ({
        quantity: quantity ?? 1,
        unitPrice: unitPrice === null ? null : parseDecimal(unitPrice),
    }));
    const subtotal = calculateSubtotal(lines);
    return subtotal
        ? Math.round(
              (refundAmount * calculateSubtotal([lines[lineIndex]])) / subtotal,
          )
        : undefined;
}

/**
 * Returns the returns that a retailer's refund `email` suggests for the `lots` of its orders, each as
 * { lot, quantity, amountRecovered, resolvesEmail }. If it names no lot, each lot is an alternative.
 */
export function listSuggestedReturns(email, lots) {
    const namedReturns = email.refundItems.flatMap((line, lineIndex) =>
        lots
            .filter(lot => lot.orderItemId === line.orderItemId)
            .map(lot => ({
                lot,
                quantity: Math.min(line.quantity ?? 1, lot.quantity),
                amountRecovered: calculateRefundShare(email, lineIndex),
            })),
    );
    const alternatives = lots.map(lot => ({
        lot,
        amountRecovered: email.refundAmount ?? undefined,
    }));
    const isRecorded = ({ lot }) => lot.hasReturns || lot.quantity === 0;

    return (namedReturns.length > 0 ? namedReturns : alternatives)
        .filter(({ lot }) => lot.quantity > 0)
        .map(suggestion => ({
            ...suggestion,
            resolvesEmail: namedReturns.every(
                other => other === suggestion || isRecorded(other),
            ),
        }));
}
