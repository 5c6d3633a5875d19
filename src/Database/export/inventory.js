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
    selection: `stock.*, lots.title, lots.variant, barcode, retailer, orderNumber,
        purchasedQuantity, hasReturns,
        purchasedQuantity - (
            SELECT total(quantity) FROM lotMovements WHERE inventoryItemId = stock.id AND day <= endDay
        ) AS endingQuantity`,
    source: "lotStock AS stock",
    keyColumn: "stock.id",
    lookups: `CROSS JOIN lots ON lots.id = stock.id
        LEFT JOIN orderItems ON orderItems.id = orderItemId
        LEFT JOIN orders ON orders.id = orderId`,
    condition: `stock.purchasedOn <= endDay AND (
        stock.purchasedOn >= startDay
        OR stock.quantity > 0
        OR EXISTS (SELECT 1 FROM lotMovements WHERE inventoryItemId = stock.id AND day >= startDay)
    )`,
    sortOrder: "stock.purchasedOn, stock.id",
    deriveFields: lot => ({
        itemName: formatProductName(lot),
        endingValue: calculateCost([
            { quantity: lot.endingQuantity, unitCost: lot.unitCost },
        ]),
        status: getLotStatus(lot).label,
    }),
});
