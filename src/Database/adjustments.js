import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { dismissEmail } from "./review";
import { getRow } from "./rows";
import { inventoryAdjustmentsTable } from "./tables/inventory";

export function getAdjustment(database, id) {
    return getRow(database, inventoryAdjustmentsTable, id);
}

/** `sourceEmailId` names the retailer's refund email that the adjustment resolves. */
export async function createAdjustment(
    transaction,
    { sourceEmailId, ...fields },
) {
    await createRow(transaction, inventoryAdjustmentsTable, fields);
    if (sourceEmailId) {
        await dismissEmail(transaction, sourceEmailId);
    }
}

export function updateAdjustment(transaction, { id, ...fields }) {
    return updateRow(transaction, inventoryAdjustmentsTable, id, fields);
}

export function deleteAdjustment(transaction, id) {
    return deleteRow(transaction, inventoryAdjustmentsTable, id);
}
