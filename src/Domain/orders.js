import { countUnits } from "./allocations";
import { sumBy } from "./sums";
import { abbreviateIdentifier, formatCount } from "./text";

export const ORDER_STATUSES = {
    confirmed: { label: "Confirmed", tone: "pending" },
    shipped: { label: "Shipped", tone: "info" },
    delivered: { label: "Delivered", tone: "success" },
    canceled: { label: "Canceled", tone: "danger" },
};

/** "Target …8827" */
export function formatOrderName({ retailer, orderNumber }) {
    return `${retailer} ${abbreviateIdentifier(orderNumber)}`.trim();
}

/** Returns how far `order` has come, whether or not it is canceled. */
export function getProgressStatus({ shippedAt, deliveredAt }) {
    if (deliveredAt) {
        return "delivered";
    }
    return shippedAt ? "shipped" : "confirmed";
}

/** Returns null if there is no item, or if one has no price. */
export function calculateSubtotal(items) {
    if (items.length === 0 || items.some(item => item.unitPrice === null)) {
        return null;
    }
    return sumBy(items, item => item.quantity * item.unitPrice);
}

/** Returns null if the subtotal is unknown. */
export function calculateTotal({ items, tax, shipping, discount }) {
    const subtotal = calculateSubtotal(items);
    return subtotal === null
        ? null
        : subtotal + (tax ?? 0) + (shipping ?? 0) - (discount ?? 0);
}

/** Returns the part of the total that no line explains, or 0 if either side is unknown. */
function calculateUnlistedAmount(order) {
    const sum = calculateTotal(order);
    return sum === null || order.total === null ? 0 : order.total - sum;
}

/** Returns the breakdown of the total as { label, cents, isTotal? }. Unknown cents are null. */
export function listCostLines(order) {
    const { items, tax, shipping, discount, giftCard } = order;
    const canceledItems = items
        .filter(
            item => item.canceledQuantity > 0 && order.status !== "canceled",
        )
        .map(item => ({ ...item, quantity: item.canceledQuantity }));
    // Retailers often print a discount that their line prices already include.
    const isDiscountInPrices =
        calculateTotal({ ...order, discount: 0 }) === order.total;
    const unlistedAmount = isDiscountInPrices
        ? 0
        : calculateUnlistedAmount(order);
    return [
        items.length > 0 && {
            label: formatCount(countUnits(items), "item"),
            cents: calculateSubtotal(items),
        },
        discount > 0 &&
            !isDiscountInPrices && { label: "Discount", cents: -discount },
        tax !== null && { label: "Tax", cents: tax },
        shipping > 0 && { label: "Shipping", cents: shipping },
        unlistedAmount !== 0 && {
            label: "Not itemized",
            cents: unlistedAmount,
        },
        { label: "Total", cents: order.total, isTotal: true },
        canceledItems.length > 0 && {
            label: `Includes ${formatCount(countUnits(canceledItems), "canceled item")}`,
            cents: calculateSubtotal(canceledItems),
        },
        discount > 0 &&
            isDiscountInPrices && { label: "You saved", cents: discount },
        giftCard > 0 && { label: "Paid by gift card", cents: giftCard },
    ].filter(Boolean);
}

/**
 * Allocates the total of `order` across its items by value, as the server does for a lot's cost.
 * Returns the unrounded cents of one unit of `item`, or null if they are unknown in `currency`.
 */
export function calculateUnitShare(order, item, currency) {
    if (order.total === null || order.currency !== currency) {
        return null;
    }
    if (order.items.length === 1 || order.total === 0) {
        return order.total / item.quantity;
    }
    const subtotal = calculateSubtotal(order.items);
    return subtotal ? (order.total * item.unitPrice) / subtotal : null;
}
