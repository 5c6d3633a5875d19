// `orders` are those of getDrop.
import { calculateUnitShare, ORDER_STATUSES } from "./orders";

/** Returns the share of placed orders that were not canceled, from 0 to 1. */
export function calculateStickRate({ placedCount, canceledCount }) {
    return (placedCount - canceledCount) / placedCount;
}

/** "75%". Rounding never turns 299 of 300 into 100%, or 1 of 300 into 0%. */
export function formatStickRate(counts) {
    if (counts.placedCount === 0) {
        return "–";
    }
    const rate = calculateStickRate(counts);
    const percentage = Math.round(100 * rate);
    return `${Number.isInteger(rate) ? percentage : Math.min(Math.max(percentage, 1), 99)}%`;
}

/** Returns { status, orders } for each of the four statuses. */
export function groupByStatus(orders) {
    return Object.keys(ORDER_STATUSES).map(status => ({
        status,
        orders: orders.filter(order => order.status === status),
    }));
}

/** Returns { key, orders } for each result of `getKey(order)`, the largest group first. */
function groupOrders(orders, getKey) {
    const groupsByKey = new Map();
    for (const order of orders) {
        const key = getKey(order);
        const group = groupsByKey.get(key) ?? { key, orders: [] };
        group.orders.push(order);
        groupsByKey.set(key, group);
    }
    return [...groupsByKey.values()].sort(
        (first, second) => second.orders.length - first.orders.length,
    );
}

/** The key is the lower-case address, or "" where it is unknown. */
export function groupByAccount(orders) {
    return groupOrders(orders, order => order.accountEmail.toLowerCase());
}

/** The key is the place's ID, or "" for orders that went to none of the places. */
export function groupByPlace(orders) {
    return groupOrders(orders, order =>
        order.placeLabel ? order.shipToPlaceId : "",
    );
}

/**
 * Returns the `unitCount` of the drop's product that was not canceled, and its cost in `cents`
 * with tax and shipping. `unknownOrderCount` orders have no cost in `currency` and add no cents.
 */
export function calculateSpend(orders, currency) {
    const unknownOrderIds = new Set();
    let unitCount = 0;
    let cents = 0;
    for (const order of orders.filter(({ status }) => status !== "canceled")) {
        for (const item of order.dropItems) {
            const quantity = item.quantity - item.canceledQuantity;
            const unitShare = calculateUnitShare(order, item, currency);
            unitCount += quantity;
            if (unitShare === null) {
                unknownOrderIds.add(order.id);
            } else {
                cents += quantity * unitShare;
            }
        }
    }
    return {
        unitCount,
        cents: Math.round(cents),
        unknownOrderCount: unknownOrderIds.size,
    };
}
