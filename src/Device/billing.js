/**
 * @typedef {object} Product A subscription that the store sells.
 * @property {string} id
 * @property {"basic" | "pro" | "business"} plan
 * @property {"month" | "year"} period
 * @property {number} price In cents.
 * @property {string} currency
 *
 * @typedef {object} Entitlement
 * @property {"granted" | "canceled" | "refused" | "missing" | "unavailable"} status
 * @property {string} [receipt] If granted, the proof that the server verifies.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts Empty where purchases are unavailable.
 * @property {(id: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore "missing" if the store account has no subscription.
 */

/** @type {Billing} The adapter of a build that is connected to no store. */
export const billing = {
    getProducts: async () => [],
    purchase: async () => ({ status: "unavailable" }),
    restore: async () => ({ status: "unavailable" }),
};
