import { getComparisonKey } from "../Domain/orderSearch";
import { createRow, deleteRow } from "../Sync/edits";
import { retailerRulesTable } from "./tables/orders";

function listRetailerRules(database, retailer) {
    return database.execute(
        "SELECT id FROM retailerRules WHERE retailerKey = ?",
        [getComparisonKey(retailer)],
    );
}

/** Whether the orders that later scans find from `retailer` are personal. */
export async function isRetailerPersonal(database, retailer) {
    return (await listRetailerRules(database, retailer)).length > 0;
}

export async function setRetailerPersonal(
    transaction,
    { retailer, isPersonal },
) {
    for (const rule of await listRetailerRules(transaction, retailer)) {
        await deleteRow(transaction, retailerRulesTable, rule.id);
    }
    if (isPersonal) {
        await createRow(transaction, retailerRulesTable, { retailer });
    }
}
