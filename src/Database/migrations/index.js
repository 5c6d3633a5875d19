import createSyncTables from "./01-sync";
import createPlaces from "./02-places";
import createInboxes from "./03-inboxes";
import createOrders from "./04-orders";
import createPackages from "./05-packages";
import createInventory from "./06-inventory";
import createSales from "./07-sales";
import createExpenses from "./08-expenses";
import createAlerts from "./09-alerts";
import createMembers from "./10-members";
import createLabels from "./11-labels";
import createDrops from "./12-drops";

// Each migration is a list of SQL statements. Append new ones; never change a released one.
export const migrations = [
    createSyncTables,
    createPlaces,
    createInboxes,
    createOrders,
    createPackages,
    createInventory,
    createSales,
    createExpenses,
    createAlerts,
    createMembers,
    createLabels,
    createDrops,
];
