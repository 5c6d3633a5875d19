// A mutation's `changedFields` and `localFields` are in their API form.
import { v4 as createUuid } from "uuid";
import { convertFields } from "../Database/columnTypes";
import { getRow, removeRows, storeRows } from "../Database/rows";

function decodeMutation(row) {
    return {
        ...row,
        changedFields: JSON.parse(row.changedFields),
        localFields: JSON.parse(row.localFields),
        error: JSON.parse(row.error),
    };
}

/** Applies a mutation to its local row and appends it to the queue, under a new ID. */
export async function enqueueMutation(
    transaction,
    table,
    { entityId, action, changedFields = {}, localFields = {} },
) {
    await applyMutation(transaction, table, {
        entityId,
        action,
        changedFields,
        localFields,
    });
    await transaction.execute(
        `INSERT INTO mutations (id, entity, entityId, action, changedFields, localFields)
        VALUES (?, ?, ?, ?, ?, ?)`,
        [
            createUuid(),
            table.name,
            entityId,
            action,
            JSON.stringify(changedFields),
            JSON.stringify(localFields),
        ],
    );
}

async function applyMutation(
    transaction,
    table,
    { entityId, action, changedFields, localFields },
) {
    if (action === "delete") {
        await removeRows(transaction, table, [entityId]);
        return;
    }
    const row = await getRow(transaction, table, entityId);
    if (row || action === "create") {
        const fields = convertFields(
            table,
            { ...localFields, ...changedFields },
            "fromApi",
        );
        await storeRows(transaction, table, [
            { ...row, ...fields, id: entityId },
        ]);
    }
}

/** Applies the queued mutations of `entityIds` again, after the server's rows replaced them. */
export async function reapplyMutations(transaction, table, entityIds) {
    const rows = await transaction.execute(
        `SELECT * FROM mutations
        WHERE error IS NULL AND entity = ? AND entityId IN (SELECT value FROM json_each(?))
        ORDER BY sequence`,
        [table.name, JSON.stringify(entityIds)],
    );
    for (const row of rows) {
        await applyMutation(transaction, table, decodeMutation(row));
    }
}

export async function listQueuedMutations(database, limit) {
    const rows = await database.execute(
        "SELECT * FROM mutations WHERE error IS NULL ORDER BY sequence LIMIT ?",
        [limit],
    );
    return rows.map(decodeMutation);
}

export async function listRejectedMutations(database) {
    const rows = await database.execute(
        "SELECT * FROM mutations WHERE error IS NOT NULL ORDER BY sequence",
    );
    return rows.map(decodeMutation);
}

export async function markMutationRejected(transaction, id, error) {
    await transaction.execute("UPDATE mutations SET error = ? WHERE id = ?", [
        JSON.stringify(error),
        id,
    ]);
}

export async function removeMutation(transaction, id) {
    await transaction.execute("DELETE FROM mutations WHERE id = ?", [id]);
}
