import { getBarcodeKey } from "../Domain/products";
import { updateRow } from "../Sync/edits";
import { inventoryItemsTable } from "./tables/inventory";

/** Returns the newest lot that has `barcode`, or null. */
export async function findLotByBarcode(database, barcode) {
    const [lot] = await database.execute(
        "SELECT * FROM lots WHERE barcodeKey = ? ORDER BY purchasedOn DESC LIMIT 1",
        [getBarcodeKey(barcode)],
    );
    return lot ?? null;
}

/**
 * Sets the barcode of a lot's product. Packers see only the barcode of a sale's own lot, so the
 * product's lots with unshipped sales get it too.
 */
export async function setProductBarcode(
    transaction,
    { inventoryItemId, barcode },
) {
    const lots = await transaction.execute(
        `SELECT id FROM lotStock JOIN inventoryItems USING (id)
        WHERE productKey = (SELECT productKey FROM lotStock WHERE id = ?)
            AND (id = ? OR barcodeKey IS NOT NULL OR id IN (
                SELECT inventoryItemId FROM sales WHERE shipState IN ('to_pack', 'packed')
            ))`,
        [inventoryItemId, inventoryItemId],
    );
    for (const { id } of lots) {
        await updateRow(transaction, inventoryItemsTable, id, { barcode });
    }
}
