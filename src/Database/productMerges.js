import { getCurrentInstant } from "../Domain/dates";
import { createRow, deleteRow } from "../Sync/edits";
import { productMergesTable } from "./tables/inventory";

/** Returns the { titleKey, title, variant } of each name that was merged into a product. */
export function listMergedTitles(database, productKey) {
    return database.execute(
        `SELECT titleKey, title, variant FROM inventoryItems WHERE id IN (
            SELECT (SELECT id FROM inventoryItems WHERE titleKey = productAliases.titleKey)
            FROM productAliases WHERE productKey = ?
        ) ORDER BY titleKey`,
        [productKey],
    );
}

export function mergeProducts(transaction, { sourceKey, targetKey }) {
    return createRow(
        transaction,
        productMergesTable,
        { sourceKey, targetKey },
        { createdAt: getCurrentInstant() },
    );
}

/** Other names may be merged through `titleKey`, so all of the product's merges are rewritten. */
export async function separateTitle(transaction, { productKey, titleKey }) {
    const aliases = await transaction.execute(
        "SELECT titleKey FROM productAliases WHERE productKey = ?",
        [productKey],
    );
    const aliasKeys = aliases.map(alias => alias.titleKey);
    const merges = await transaction.execute(
        "SELECT id FROM productMerges WHERE sourceKey IN (SELECT value FROM json_each(?))",
        [JSON.stringify([productKey, ...aliasKeys])],
    );
    for (const { id } of merges) {
        await deleteRow(transaction, productMergesTable, id);
    }
    for (const sourceKey of aliasKeys.filter(key => key !== titleKey)) {
        await mergeProducts(transaction, { sourceKey, targetKey: productKey });
    }
}
