// Lots and products, as Database/lots.js and Database/products.js return them.
import { countDays, getLocalDay } from "./dates";
import { formatOrderName } from "./orders";

const STATUSES = {
    inStock: { label: "In stock", tone: "success" },
    incoming: { label: "Incoming", tone: "pending" },
    sold: { label: "Sold", tone: "neutral" },
    returned: { label: "Returned", tone: "neutral" },
    writtenOff: { label: "Written off", tone: "neutral" },
};

function getDepletedStatus({ soldQuantity, hasReturns }) {
    if (soldQuantity > 0) {
        return STATUSES.sold;
    }
    return hasReturns ? STATUSES.returned : STATUSES.writtenOff;
}

export function getLotStatus(lot) {
    if (lot.quantity === 0) {
        return getDepletedStatus(lot);
    }
    return lot.status === "incoming" ? STATUSES.incoming : STATUSES.inStock;
}

export function getProductStatus(product) {
    if (product.inStockQuantity > 0) {
        return STATUSES.inStock;
    }
    return product.incomingQuantity > 0
        ? STATUSES.incoming
        : getDepletedStatus(product);
}

/** The average cost of the units left, or null if none is left or a lot needs a cost. */
export function calculateAverageCost(product) {
    const quantity = product.inStockQuantity + product.incomingQuantity;
    return quantity === 0 || product.needsCost
        ? null
        : Math.round((product.inStockCost + product.incomingCost) / quantity);
}

/** Counts from the delivery of the lot's order or, without one, from its purchase. */
export function countDaysInStock(lot, { today, timeZone }) {
    const stockedOn = lot.deliveredAt
        ? getLocalDay(lot.deliveredAt, timeZone)
        : lot.purchasedOn;
    return Math.max(countDays(stockedOn, today), 0);
}

/** "$59.99 each" */
export function describeUnitCost(unitCost, formatAmount) {
    return unitCost === null ? "Needs cost" : `${formatAmount(unitCost)} each`;
}

/** "Target …8790" */
export function describeLotSource(lot) {
    return lot.orderId ? formatOrderName(lot) : "No linked order";
}
