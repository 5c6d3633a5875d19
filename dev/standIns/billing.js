import dayjs from "dayjs";
import { v4 as createUuid } from "uuid";

const STORAGE_KEY = "fakeReceipt";

const PRICES = {
    basic: { month: 999, year: 9999 },
    pro: { month: 2499, year: 24999 },
    business: { month: 5999, year: 59999 },
};

const PRODUCTS = Object.entries(PRICES).flatMap(([plan, pricesByPeriod]) =>
    Object.entries(pricesByPeriod).map(([period, price]) => ({
        id: `${plan}.${period}`,
        plan,
        period,
        price,
        currency: "USD",
    })),
);

/**
 * A store that charges nothing, and whose receipts server/dev/billing.py accepts.
 * `getPurchaseStatus` returns "granted", "refused" or "canceled".
 * @returns {import("../../src/Device/billing").Billing}
 */
export function createFakeBilling({
    storage,
    getPurchaseStatus = () => "granted",
}) {
    return {
        getProducts: async () => PRODUCTS,

        async purchase(productId) {
            const status = await getPurchaseStatus();
            if (status !== "granted") {
                return { status };
            }
            const { plan, period } = PRODUCTS.find(
                ({ id }) => id === productId,
            );
            const receipt = JSON.stringify({
                subscriptionId: createUuid(),
                plan,
                period,
                expiresAt: dayjs().add(1, period).toISOString(),
            });
            await storage.setItem(STORAGE_KEY, receipt);
            return { status, receipt };
        },

        async restore() {
            const receipt = await storage.getItem(STORAGE_KEY);
            return receipt
                ? { status: "granted", receipt }
                : { status: "missing" };
        },
    };
}
