// A barcode is stored on a lot and stands for its whole product.
import { getBarcodeKey } from "../Domain/products";
import { updateRow } from "../Sync/edits";
import { inventoryItemsTable } from "./tables/inventory";

const PRODUCT_LOTS = `
    lotStock JOIN inventoryItems USING (id)
    WHERE productKey = (SELECT productKey FROM lotStock WHERE id = ?)`;

/** Returns the newest lot that has `barcode`, or null. */
export async function findLotByBarcode(database, barcode) {
    const [lot] = await database.execute(
        "SELECT * FROM lots WHERE barcodeKey = ? ORDER BY purchasedOn DESC LIMIT 1",
        [getBarcodeKey(barcode)],
    );
    return lot ?? null;
}

/** Returns the lot's own barcode, else that of another lot of its product, else "". */
export async function getProductBarcode(database, inventoryItemId) {
    const [lot] = await database.execute(
        `SELECT barcode FROM ${PRODUCT_LOTS} AND barcodeKey IS NOT NULL ORDER BY id = ? DESC LIMIT 1`,
        [inventoryItemId, inventoryItemId],
    );
    return lot?.barcode ?? "";
}

/** Packers see only the barcode of a sale's own lot, so a lot that is sold gets its product's. */
export async function inheritProductBarcode(transaction, inventoryItemId) {
    const barcode = await getProductBarcode(transaction, inventoryItemId);
    if (barcode) {
        await updateRow(transaction, inventoryItemsTable, inventoryItemId, {
            barcode,
        });
    }
}

/** Sets `barcode` on a lot, and on its product's lots that have a barcode or an unshipped sale. */
export async function setProductBarcode(
    transaction,
    { inventoryItemId, barcode },
) {
    const lots = await transaction.execute(
        `SELECT id FROM ${PRODUCT_LOTS} AND (
            barcodeKey IS NOT NULL
            OR id IN (SELECT inventoryItemId FROM sales WHERE shipState IN ('to_pack', 'packed'))
        )`,
        [inventoryItemId],
    );
    for (const id of new Set([inventoryItemId, ...lots.map(lot => lot.id)])) {
        await updateRow(transaction, inventoryItemsTable, id, { barcode });
    }
}
