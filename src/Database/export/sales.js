import { formatProductName } from "../../Domain/products";
import { calculatePayout, calculateProfit } from "../../Domain/profit";
import { formatBuyerAddress } from "../../Domain/sales";
import { SHIP_STATES } from "../../Domain/shipStates";
import { createSqlDataSet } from "./createSqlDataSet";

const KIND_NAMES = {
    sale: "Sale",
    refund: "Refund",
    return: "Return to retailer",
    write_off: "Write-off",
};

/** One row per ledger entry. A refund's amounts are negative, so that each column can be summed. */
export const salesDataSet = createSqlDataSet({
    columns: {
        day: ["Date", "text"],
        kind: ["Type", "text"],
        itemName: ["Item", "text"],
        platform: ["Platform", "text"],
        quantity: ["Quantity", "number"],
        price: ["Price", "amount"],
        fees: ["Fees", "amount"],
        payout: ["Payout", "amount"],
        recoveredAmount: ["Recovered", "amount"],
        shippingCost: ["Shipping cost", "amount"],
        cost: ["Item cost", "amount"],
        profit: ["Profit", "amount"],
        currency: ["Currency", "text"],
        needsCost: ["Needs cost", "flag"],
        shipState: ["Shipment", "text"],
        buyerName: ["Buyer", "text"],
        buyerAddress: ["Buyer address", "text"],
    },
    selection: `day, kind, entry.quantity, revenue, entry.fees, entry.shippingCost, cost, needsCost,
        saleId, lot.title, lot.variant, platform, shipState, buyerName, buyerStreet, buyerCity,
        buyerState, buyerPostalCode`,
    source: "ledgerEntries AS entry",
    keyColumn: "entry.rowid",
    lookups: `LEFT JOIN sales ON sales.id = saleId
        LEFT JOIN inventoryItems AS lot ON lot.id = entry.inventoryItemId`,
    condition: "day BETWEEN startDay AND endDay",
    sortOrder: "day, entry.createdAt, entry.id",
    deriveFields: entry => ({
        kind: KIND_NAMES[entry.kind],
        itemName: formatProductName(entry),
        ...(entry.saleId
            ? { price: entry.revenue, payout: calculatePayout(entry) }
            : { recoveredAmount: entry.revenue }),
        profit: calculateProfit(entry),
        shipState: SHIP_STATES[entry.shipState]?.label,
        buyerAddress: formatBuyerAddress(entry),
    }),
});
