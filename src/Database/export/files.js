import { createCsvWriter } from "../../Domain/csv";
import { expensesDataSet } from "./expenses";
import { inventoryDataSet } from "./inventory";
import { ordersDataSet } from "./orders";
import { packagesDataSet } from "./packages";
import { salesDataSet } from "./sales";
import { taxesDataSet } from "./taxes";

const DATA_SETS = {
    orders: ordersDataSet,
    sales: salesDataSet,
    expenses: expensesDataSet,
    inventory: inventoryDataSet,
    packages: packagesDataSet,
    taxes: taxesDataSet,
};

/** Returns the row count of each data set by its name, and their sum as `all`. */
export async function countExportRows(database, scope) {
    const rowCounts = { all: 0 };
    for (const [name, { countRows }] of Object.entries(DATA_SETS)) {
        rowCounts[name] = await countRows(database, scope);
        rowCounts.all += rowCounts[name];
    }
    return rowCounts;
}

async function buildFile(transaction, name, { range, team }) {
    const { columns, readRows } = DATA_SETS[name];
    const writer = createCsvWriter(columns, { currency: team.currency });
    await readRows(transaction, { range, team }, writer.addRows);
    return {
        name: `flipcrate-${name}-${range.startDay}-to-${range.endDay}.csv`,
        content: writer.getContent(),
        encoding: "utf8",
    };
}

/** Returns the files for fileSharing. `dataSet` is a key of DATA_SETS, or "all". */
export function buildExportFiles(database, { dataSet, ...scope }) {
    const names = dataSet === "all" ? Object.keys(DATA_SETS) : [dataSet];
    // In one transaction, a sync cannot change the rows between two files.
    return database.runTransaction(async transaction => {
        const files = [];
        for (const name of names) {
            files.push(await buildFile(transaction, name, scope));
        }
        return files;
    });
}
