import { sendMutations } from "../Api/sync";
import { getTable } from "../Database/tables";
import {
    listQueuedMutations,
    markMutationRejected,
    removeMutation,
} from "./mutationQueue";
import { storeServerRows } from "./serverRows";

// The server accepts 500, but rebuilds an order for each of its mutations, under the team's lock.
export const BATCH_SIZE = 50;

/** Sends the oldest queued mutations, stores their results, and returns how many it sent. */
export async function pushBatch({ database, apiClient, teamId }) {
    const mutations = await listQueuedMutations(database, BATCH_SIZE);
    if (mutations.length > 0) {
        const results = await sendMutations(apiClient, { teamId, mutations });
        const outcomes = mutations.map((mutation, index) => ({
            ...mutation,
            ...results[index],
        }));
        await database.runTransaction(transaction =>
            storeOutcomes(transaction, outcomes),
        );
    }
    return mutations.length;
}

/** An outcome is a mutation with the `status`, `error` and `row` of its result. */
async function storeOutcomes(transaction, outcomes) {
    for (const { id, status, error } of outcomes) {
        if (status === "rejected") {
            await markMutationRejected(transaction, id, error);
        } else {
            await removeMutation(transaction, id);
        }
    }
    for (const entity of new Set(outcomes.map(outcome => outcome.entity))) {
        const entityOutcomes = outcomes.filter(
            outcome => outcome.entity === entity,
        );
        await storeServerRows(transaction, getTable(entity), {
            rows: entityOutcomes.flatMap(({ row }) => row ?? []),
            deletedIds: entityOutcomes
                .filter(({ row }) => !row)
                .map(({ entityId }) => entityId),
        });
    }
}
