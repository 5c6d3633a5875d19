import { calculateCost } from "../../Domain/allocations";
import { getLotStatus } from "../../Domain/lots";
import { formatProductName } from "../../Domain/products";
import { createSqlDataSet } from "./createSqlDataSet";

/** One row per lot that held units during the range. "Ending value" adds up to ending inventory. */
export const inventoryDataSet = createSqlDataSet({
    columns: {
        purchasedOn: ["Bought on", "text"],
        itemName: ["Item", "text"],
        barcode: ["Barcode", "identifier"],
        retailer: ["Retailer", "text"],
        orderNumber: ["Order number", "identifier"],
        purchasedQuantity: ["Quantity bought", "number"],
        unitCost: ["Unit cost", "amount"],
        endingQuantity: ["Ending quantity", "number"],
        endingValue: ["Ending value", "amount"],
        currency: ["Currency", "text"],
        status: ["Status today", "text"],
    },
    selection: `purchasedOn, lots.title, lots.variant, barcode, retailer, orderNumber,
        purchasedQuantity, unitCost, lots.quantity, lots.status, soldQuantity, hasReturns,
        purchasedQuantity - (
            SELECT total(quantity) FROM lotMovements WHERE inventoryItemId = lots.id AND day <= endDay
        ) AS endingQuantity`,
    source: "(SELECT ? AS startDay, ? AS endDay) CROSS JOIN lots",
    lookups: `LEFT JOIN orderItems ON orderItems.id = orderItemId
        LEFT JOIN orders ON orders.id = orderId`,
    condition: `purchasedOn <= endDay AND (
        purchasedOn >= startDay
        OR lots.quantity > 0
        OR EXISTS (SELECT 1 FROM lotMovements WHERE inventoryItemId = lots.id AND day >= startDay)
    )`,
    sortOrder: "purchasedOn, lots.id",
    deriveFields: lot => ({
        itemName: formatProductName(lot),
        endingValue: calculateCost([
            { quantity: lot.endingQuantity, unitCost: lot.unitCost },
        ]),
        status: getLotStatus(lot).label,
    }),
});
