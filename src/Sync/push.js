import { sendMutations } from "../Api/sync";
import { getTable } from "../Database/tables";
import {
    listQueuedMutations,
    markMutationRejected,
    removeMutation,
} from "./mutationQueue";
import { storeServerRows } from "./serverRows";

// The server accepts 500. A smaller batch stays well inside the request timeout.
export const BATCH_SIZE = 100;

/** Sends the oldest queued mutations, stores their results, and returns how many it sent. */
export async function pushBatch({ database, apiClient, teamId }) {
    const mutations = await listQueuedMutations(database, BATCH_SIZE);
    if (mutations.length > 0) {
        const results = await sendMutations(apiClient, { teamId, mutations });
        await database.runTransaction(async transaction => {
            for (const [index, mutation] of mutations.entries()) {
                await storeResult(transaction, mutation, results[index]);
            }
        });
    }
    return mutations.length;
}

async function storeResult(transaction, mutation, { status, error, row }) {
    if (status === "rejected") {
        await markMutationRejected(transaction, mutation.id, error);
    } else {
        await removeMutation(transaction, mutation.id);
    }
    await storeServerRows(transaction, getTable(mutation.entity), {
        rows: row ? [row] : [],
        deletedIds: row ? [] : [mutation.entityId],
    });
}
