import { summarizeGroups } from "./ledger";
import { listProducts } from "./products";
import { PAGE_SIZE } from "./rows";

// Only a sort key, so that SQLite can page. The displayed figures come from summarizeLedger.
const PROFIT_SORT_KEY = "total(revenue - fees - shippingCost - cost)";

const SORT_KEYS = {
    mostProfit: PROFIT_SORT_KEY,
    leastProfit: `-${PROFIT_SORT_KEY}`,
    mostSold: "total(quantity) FILTER (WHERE kind IN ('sale', 'refund'))",
};

/** Returns a page of the products with ledger entries in `year`, each with its ledger summary. */
export async function listProductProfits(
    database,
    { year, sortOrder = "mostProfit", limit = PAGE_SIZE },
    lastProduct,
) {
    const page = await database.execute(
        `SELECT productKey AS id, ${SORT_KEYS[sortOrder]} AS sortKey
        FROM ledgerProducts WHERE year = ? GROUP BY productKey
        ${lastProduct ? "HAVING (sortKey, productKey) < (?, ?)" : ""}
        ORDER BY sortKey DESC, productKey DESC LIMIT ${limit}`,
        lastProduct ? [year, lastProduct.sortKey, lastProduct.id] : [year],
    );
    const productKeys = page.map(row => row.id);
    const ledgerRows = await database.execute(
        "SELECT * FROM ledgerProducts WHERE year = ? AND productKey IN (SELECT value FROM json_each(?))",
        [year, JSON.stringify(productKeys)],
    );
    const summaries = summarizeGroups(ledgerRows, "productKey");
    const products = await listProducts(database, productKeys);

    return page.map(row => ({
        ...row,
        ...summaries.get(row.id),
        product: products.find(product => product.id === row.id),
    }));
}
