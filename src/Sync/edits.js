// The user's edits. Each changes one local row and queues its mutation.
// `fields` go to the server. `localFields` predict what the server derives, until it answers.
import { v4 as createUuid } from "uuid";
import { convertFields } from "../Database/columnTypes";
import { getRow } from "../Database/rows";
import { enqueueMutation } from "./mutationQueue";

/** Returns the new row's ID. */
export async function createRow(transaction, table, fields, localFields = {}) {
    const entityId = createUuid();
    await enqueueMutation(transaction, table, {
        entityId,
        action: "create",
        changedFields: convertFields(table, fields, "toApi"),
        localFields: convertFields(table, localFields, "toApi"),
    });
    return entityId;
}

/** Sends only the `fields` that differ from the local row. */
export async function updateRow(
    transaction,
    table,
    entityId,
    fields,
    localFields = {},
) {
    const row = await getRow(transaction, table, entityId);
    const changedEntries = Object.entries(fields).filter(
        ([name, value]) =>
            JSON.stringify(value) !== JSON.stringify(row?.[name]),
    );
    if (changedEntries.length > 0) {
        await enqueueMutation(transaction, table, {
            entityId,
            action: "update",
            changedFields: convertFields(
                table,
                Object.fromEntries(changedEntries),
                "toApi",
            ),
            localFields: convertFields(table, localFields, "toApi"),
        });
    }
}

export async function deleteRow(transaction, table, entityId) {
    await enqueueMutation(transaction, table, { entityId, action: "delete" });
}
