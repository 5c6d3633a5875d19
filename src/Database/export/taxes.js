import { listTaxLines } from "../../Domain/taxSummary";
import { getTaxSummary } from "../taxSummary";

async function listRows(database, { range }) {
    return listTaxLines(await getTaxSummary(database, range));
}

/** @type {import("./createSqlDataSet").DataSet} */
export const taxesDataSet = {
    columns: {
        sectionTitle: ["Section", "text"],
        label: ["Description", "text"],
        amount: ["Amount", "amount"],
        currency: ["Currency", "text"],
        lineNumber: ["Schedule C line", "number"],
    },
    countRows: async (database, scope) =>
        (await listRows(database, scope)).length,
    readRows: async (transaction, scope, handleBatch) =>
        handleBatch(await listRows(transaction, scope)),
};
