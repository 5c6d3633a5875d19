import {
    ADDRESSES,
    ORDER_NUMBERS,
    RETAILER,
    TITLES,
    TRACKING_NUMBERS,
} from "./values";

const ORDER_KINDS = ["order", "order", "cancel", "refund", "unknown"];
const PACKAGE_KINDS = ["shipping", "delivery", "exception"];

/** Returns a FakeEmail (server/dev/mail/compose.py). */
export function buildRandomEmail(random) {
    const kind = random.pickItem([...ORDER_KINDS, ...PACKAGE_KINDS]);
    const hasTrackingNumber =
        PACKAGE_KINDS.includes(kind) && random.pickBoolean(0.8);
    return {
        kind,
        sender: RETAILER,
        orderNumber: random.pickItem(ORDER_NUMBERS),
        items: TITLES.filter(() => random.pickBoolean()).map(title => ({
            title,
            quantity: random.pickInteger(1, 3),
        })),
        tax: "4.25",
        shipTo: random.pickItem(ADDRESSES),
        trackingNumber: hasTrackingNumber
            ? random.pickItem(TRACKING_NUMBERS)
            : "",
        isJunk: random.pickBoolean(0.1),
    };
}
