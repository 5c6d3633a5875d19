import { getCurrentInstant } from "../Domain/dates";
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { decodeRow } from "./columnTypes";
import { getRow } from "./rows";
import { refundsTable } from "./tables/sales";

export function getRefund(database, id) {
    return getRow(database, refundsTable, id);
}

export async function listRefunds(database, saleId) {
    const rows = await database.execute(
        "SELECT * FROM refunds WHERE saleId = ? ORDER BY refundedOn, createdAt",
        [saleId],
    );
    return rows.map(row => decodeRow(refundsTable, row));
}

export function createRefund(transaction, fields) {
    return createRow(transaction, refundsTable, fields, {
        createdAt: getCurrentInstant(),
    });
}

export function updateRefund(transaction, { id, ...fields }) {
    return updateRow(transaction, refundsTable, id, fields);
}

export function deleteRefund(transaction, id) {
    return deleteRow(transaction, refundsTable, id);
}
