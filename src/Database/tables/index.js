import { alertPreferencesTable, alertsTable, remindersTable } from "./alerts";
import { expensesTable } from "./expenses";
import { inboxesTable } from "./inboxes";
import {
    inventoryAdjustmentsTable,
    inventoryItemsTable,
    productMergesTable,
} from "./inventory";
import { labelsTable } from "./labels";
import { membersTable } from "./members";
import {
    orderItemsTable,
    ordersTable,
    retailerRulesTable,
    sourceEmailsTable,
} from "./orders";
import { packagesTable } from "./packages";
import { placesTable } from "./places";
import { feeRulesTable, refundsTable, salesTable } from "./sales";

/**
 * @typedef {object} Table One synced entity.
 * @property {string} name The entity's name in the API, and its SQLite table.
 * @property {string} noun What the user calls one row.
 * @property {object} columns Column types by field name, without `id`.
 * @property {object} [derivedColumns] By column name, a function that computes it from the row.
 * @property {Function} [beforeCommit] Runs once in each transaction that wrote the table.
 */

/** @type {Table[]} */
export const tables = [
    inboxesTable,
    placesTable,
    ordersTable,
    orderItemsTable,
    sourceEmailsTable,
    retailerRulesTable,
    packagesTable,
    inventoryItemsTable,
    inventoryAdjustmentsTable,
    productMergesTable,
    salesTable,
    refundsTable,
    feeRulesTable,
    expensesTable,
    membersTable,
    alertsTable,
    alertPreferencesTable,
    remindersTable,
    labelsTable,
];

export function getTable(entity) {
    return tables.find(table => table.name === entity);
}
