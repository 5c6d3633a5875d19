/**
 * An edit is a function of (transaction, random). This one calls `writeRow(transaction, row, random)`
 * with a random row of `source`, the SQL after FROM, if it has any.
 */
export function editRandomRow(source, writeRow) {
    return async (transaction, random) => {
        const rows = await transaction.execute(`SELECT * FROM ${source}`);
        if (rows.length > 0) {
            await writeRow(transaction, random.pickItem(rows), random);
        }
    };
}

/** Returns an edit that applies one of `listChanges(random, row)` to a random row. */
export function updateRandomRow(source, updateRow, listChanges) {
    return editRandomRow(source, (transaction, row, random) =>
        updateRow(transaction, {
            id: row.id,
            ...random.pickItem(listChanges(random, row)),
        }),
    );
}

export function deleteRandomRow(source, deleteRow) {
    return editRandomRow(source, (transaction, { id }) =>
        deleteRow(transaction, id),
    );
}
