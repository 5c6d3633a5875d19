import { getCurrentInstant } from "../Domain/dates";
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { inheritProductBarcode } from "./barcodes";
import { listLots } from "./lots";
import { listRefunds } from "./refunds";
import { getRow } from "./rows";
import { salesTable } from "./tables/sales";

/**
 * Returns a sale with its `lots`, `portions` (allocations with their current cost), `refunds`,
 * ledger `entry` and `refundEntries`, or null.
 */
export async function getSale(database, id) {
    const sale = await getRow(database, salesTable, id);
    if (!sale) {
        return null;
    }
    const lots = await listLots(
        database,
        sale.allocations.map(allocation => allocation.inventoryItemId),
    );
    const lotsById = new Map(lots.map(lot => [lot.id, lot]));
    const refunds = await listRefunds(database, id);
    const [entry, ...refundEntries] = await database.execute(
        `SELECT ledgerEntries.* FROM json_each(?) AS ids
        JOIN ledgerEntries ON ledgerEntries.id = ids.value ORDER BY ids.key`,
        [JSON.stringify([id, ...refunds.map(refund => refund.id)])],
    );
    // An offline edit of the lot has not reached the sale's copy of its title.
    const { title, variant } = lotsById.get(sale.inventoryItemId) ?? sale;
    const portions = sale.allocations.map(allocation => ({
        ...allocation,
        unitCost: lotsById.get(allocation.inventoryItemId)?.unitCost ?? null,
    }));
    return {
        ...sale,
        title,
        variant,
        lots,
        portions,
        refunds,
        entry,
        refundEntries,
    };
}

export async function findLatestPlatform(database) {
    const [sale] = await database.execute(
        `SELECT platform FROM ledgerEntries CROSS JOIN sales USING (id)
        ORDER BY day DESC, ledgerEntries.createdAt DESC LIMIT 1`,
    );
    return sale?.platform ?? null;
}

/** Returns the number of sales by Sales Board filter. */
export async function countSales(database) {
    const [{ all, toPack, packed, refunded, needsCost }] =
        await database.execute(
            `SELECT total(rowCount) AS "all", total(rowCount) FILTER (WHERE needsCost) AS needsCost,
            (SELECT count(*) FROM sales WHERE shipState = 'to_pack') AS toPack,
            (SELECT count(*) FROM sales WHERE shipState = 'packed') AS packed,
            (SELECT count(*) FROM sales WHERE shipState = 'refunded') AS refunded
        FROM ledgerDays WHERE kind = 'sale'`,
        );
    return {
        all,
        to_pack: toPack,
        packed,
        shipped: all - toPack - packed - refunded,
        needsCost,
    };
}

export async function createSale(transaction, fields) {
    await inheritProductBarcode(transaction, fields.inventoryItemId);
    const [lotFields] = await transaction.execute(
        "SELECT title, variant, barcode FROM inventoryItems WHERE id = ?",
        [fields.inventoryItemId],
    );
    return createRow(transaction, salesTable, fields, {
        ...lotFields,
        createdAt: getCurrentInstant(),
    });
}

export async function updateSale(transaction, { id, ...fields }) {
    if (fields.inventoryItemId) {
        await inheritProductBarcode(transaction, fields.inventoryItemId);
    }
    await updateRow(transaction, salesTable, id, fields);
}

export function setShipState(transaction, { id, shipState }) {
    const shippedAt = shipState === "shipped" ? getCurrentInstant() : null;
    return updateRow(transaction, salesTable, id, { shipState }, { shippedAt });
}

/** The server deletes the sale's refunds with it. */
export function deleteSale(transaction, id) {
    return deleteRow(transaction, salesTable, id);
}
