import { getBarcodeKey, listSearchWords } from "../Domain/products";
import { PAGE_SIZE } from "./rows";

// Each condition matches an index of `products`.
const CONDITIONS_BY_FILTER = {
    all: "true",
    available: "isAvailable = 1",
    inStock: "isInStock",
    incoming: "isIncoming",
    sold: "isSoldOut",
    returned: "hasAdjustments",
    needsCost: "needsCost",
};

const SORT_ORDER =
    "isAvailable DESC, lastPurchasedOn DESC, products.productKey DESC";

/** A product takes its title from its newest lot, preferring one that was not merged into it. */
function selectProducts(database, keysQuery, parameters) {
    return database.execute(
        `SELECT products.*, products.productKey AS id, lots.id AS inventoryItemId,
            lots.title, lots.variant, lots.hasReturns, orders.retailer
        FROM (${keysQuery}) CROSS JOIN products USING (productKey)
        JOIN lots ON lots.id = coalesce(
            (
                SELECT id FROM inventoryItems WHERE titleKey = products.productKey
                ORDER BY purchasedOn DESC LIMIT 1
            ),
            (
                SELECT id FROM lotStock WHERE productKey = products.productKey
                ORDER BY purchasedOn DESC LIMIT 1
            )
        )
        LEFT JOIN orderItems ON orderItems.id = orderItemId
        LEFT JOIN orders ON orders.id = orderItems.orderId
        ORDER BY ${SORT_ORDER}`,
        parameters,
    );
}

/** Matches a barcode, or every word in the product's name or in a name merged into it. */
function buildSearchClause(searchText) {
    const words = listSearchWords(searchText);
    const matchWords = column =>
        words.map(() => `instr(${column}, ?)`).join(" AND ");
    return {
        sql: `(${matchWords("productKey")} OR productKey IN (
            SELECT productKey FROM productAliases WHERE ${matchWords("titleKey")}
            UNION ALL SELECT productKey FROM lots WHERE barcodeKey = ?
        ))`,
        parameters: [...words, ...words, getBarcodeKey(searchText)],
    };
}

/** Returns a page of products: those with units left first, then by latest purchase. */
export function searchProducts(
    database,
    { filter = "all", searchText = "", excludedKey },
    lastProduct,
) {
    const clauses = [
        { sql: CONDITIONS_BY_FILTER[filter], parameters: [] },
        searchText.trim() && buildSearchClause(searchText),
        excludedKey && { sql: "productKey <> ?", parameters: [excludedKey] },
        lastProduct && {
            sql: "(isAvailable, lastPurchasedOn, productKey) < (?, ?, ?)",
            parameters: [
                lastProduct.isAvailable,
                lastProduct.lastPurchasedOn,
                lastProduct.productKey,
            ],
        },
    ].filter(Boolean);
    return selectProducts(
        database,
        `SELECT productKey FROM products WHERE ${clauses.map(clause => clause.sql).join(" AND ")}
        ORDER BY ${SORT_ORDER} LIMIT ${PAGE_SIZE}`,
        clauses.flatMap(clause => clause.parameters),
    );
}

export function listProducts(database, productKeys) {
    return selectProducts(
        database,
        "SELECT DISTINCT value AS productKey FROM json_each(?)",
        [JSON.stringify(productKeys)],
    );
}

export async function getProduct(database, productKey) {
    const [product] = await listProducts(database, [productKey]);
    return product ?? null;
}

/** Returns the units and cost of all stock, and in `productCounts` the products of each filter. */
export async function getInventoryTotals(database) {
    const countColumns = [
        "inStock",
        "incoming",
        "sold",
        "returned",
        "needsCost",
    ].map(
        filter =>
            `total(rowCount) FILTER (WHERE ${CONDITIONS_BY_FILTER[filter]}) AS ${filter}`,
    );
    const [
        { inStockQuantity, incomingQuantity, inStockCost, ...productCounts },
    ] = await database.execute(
        `SELECT total(inStockQuantity) AS inStockQuantity, total(inStockCost) AS inStockCost,
                total(incomingQuantity) AS incomingQuantity, ${countColumns}
            FROM inventoryTotals`,
    );
    return { inStockQuantity, incomingQuantity, inStockCost, productCounts };
}
