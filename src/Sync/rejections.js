import { convertFields } from "../Database/columnTypes";
import { getTable } from "../Database/tables";
import {
    enqueueMutation,
    listRejectedMutations,
    removeMutation,
} from "./mutationQueue";

/**
 * Queues the rejected mutation `id` again with `correctedFields`, followed by the mutations that
 * were rejected for lack of the row that it creates.
 */
export async function retryMutation(transaction, { id, correctedFields = {} }) {
    const createdIds = [];
    for (const mutation of await listRejectedMutations(transaction)) {
        const isTarget = mutation.id === id;
        if (
            isTarget ||
            createdIds.some(rowId => refersToRow(mutation, rowId))
        ) {
            await requeueMutation(
                transaction,
                mutation,
                isTarget ? correctedFields : {},
            );
            if (mutation.action === "create") {
                createdIds.push(mutation.entityId);
            }
        }
    }
}

function refersToRow({ entityId, changedFields }, rowId) {
    return entityId === rowId || JSON.stringify(changedFields).includes(rowId);
}

async function requeueMutation(transaction, mutation, correctedFields) {
    const table = getTable(mutation.entity);
    await removeMutation(transaction, mutation.id);
    await enqueueMutation(transaction, table, {
        ...mutation,
        changedFields: {
            ...mutation.changedFields,
            ...convertFields(table, correctedFields, "toApi"),
        },
    });
}

/** Returns the values of `mutation` in their app form. */
export function getChangedFields({ entity, changedFields }) {
    return convertFields(getTable(entity), changedFields, "fromApi");
}

/** Returns the ID of the existing row that `mutation` edits, or null. */
export function getUpdatedRowId(mutation) {
    return mutation?.action === "update" ? mutation.entityId : null;
}
