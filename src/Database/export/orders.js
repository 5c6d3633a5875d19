import { getLocalDay } from "../../Domain/dates";
import { ORDER_STATUSES } from "../../Domain/orders";
import { formatProductName } from "../../Domain/products";
import { createSqlDataSet } from "./createSqlDataSet";

// An order's amounts appear only on its first row, so that their columns can be summed.
const OMITTED_ORDER_AMOUNTS = {
    shipping: null,
    tax: null,
    discount: null,
    giftCard: null,
    total: null,
};

/** One row per order item, or per order without items. */
export const ordersDataSet = createSqlDataSet({
    columns: {
        day: ["Date", "text"],
        retailer: ["Retailer", "text"],
        orderNumber: ["Order number", "identifier"],
        status: ["Status", "text"],
        itemName: ["Item", "text"],
        sku: ["SKU", "identifier"],
        quantity: ["Quantity", "number"],
        canceledQuantity: ["Canceled quantity", "number"],
        unitPrice: ["Unit price", "amount"],
        shipping: ["Order shipping", "amount"],
        tax: ["Order tax", "amount"],
        discount: ["Order discount", "amount"],
        giftCard: ["Order gift cards", "amount"],
        total: ["Order total", "amount"],
        currency: ["Currency", "text"],
        isPersonal: ["Personal", "flag"],
        needsReview: ["Needs review", "flag"],
        accountEmail: ["Account", "text"],
        shipToText: ["Ship to", "text"],
    },
    selection: `orders.id, orderedAt, retailer, orderNumber, status, title, variant, sku, quantity,
        canceledQuantity, unitPrice, shipping, tax, discount, giftCard, total, currency, isPersonal,
        needsReview, accountEmail, shipToText`,
    source: "orders LEFT JOIN orderItems ON orderId = orders.id",
    keyColumn: "orders.rowid",
    condition: "orderedAt >= startInstant AND orderedAt < endInstant",
    sortOrder: "orderedAt, orders.id, lineIndex, orderItems.id",
    deriveFields: (row, { timeZone, previousRow }) => ({
        day: getLocalDay(row.orderedAt, timeZone),
        status: ORDER_STATUSES[row.status].label,
        itemName: formatProductName(row),
        ...(row.id === previousRow?.id && OMITTED_ORDER_AMOUNTS),
    }),
});
