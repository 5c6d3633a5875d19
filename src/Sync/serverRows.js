import { convertFields } from "../Database/columnTypes";
import { removeRows, storeRows } from "../Database/rows";
import { reapplyMutations } from "./mutationQueue";

/** Stores the server's state of some rows, with the user's queued edits on top. */
export async function storeServerRows(
    transaction,
    table,
    { rows, deletedIds },
) {
    if (deletedIds.length > 0) {
        await removeRows(transaction, table, deletedIds);
    }
    if (rows.length > 0) {
        await storeRows(
            transaction,
            table,
            rows.map(row => convertFields(table, row, "fromApi")),
        );
    }
    await reapplyMutations(transaction, table, [
        ...deletedIds,
        ...rows.map(row => row.id),
    ]);
}
