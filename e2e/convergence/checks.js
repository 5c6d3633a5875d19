// Each function returns a description of every violation that it finds.
import { listRejectedMutations } from "../../src/Sync/mutationQueue";

// These hold one device's own state.
const LOCAL_TABLES = [
    "syncState",
    "mutations",
    "alertNotifications",
    "reminderNotifications",
];

/** Returns each row of the synced and the derived tables, as text. */
async function dumpRows(database) {
    // Throws unless the search index matches orders.searchDocument.
    await database.execute(
        "INSERT INTO orderSearch (orderSearch, rank) VALUES ('integrity-check', 1)",
    );
    const tables = await database.execute(
        "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    const lines = [];
    for (const { name } of tables.filter(
        table => !LOCAL_TABLES.includes(table.name),
    )) {
        for (const row of await database.execute(`SELECT * FROM ${name}`)) {
            // `rowNumber` follows the order of arrival.
            lines.push(
                `${name} ${JSON.stringify({ ...row, rowNumber: undefined })}`,
            );
        }
    }
    return lines;
}

export async function compareDatabases(database, expectedDatabase) {
    const rows = await dumpRows(database);
    const expectedRows = await dumpRows(expectedDatabase);
    return [
        ...rows
            .filter(row => !expectedRows.includes(row))
            .map(row => `Unexpected row: ${row}`),
        ...expectedRows
            .filter(row => !rows.includes(row))
            .map(row => `Missing row: ${row}`),
    ];
}

/** Each of `mutationIds` must have been applied once, or else be listed as rejected in `database`. */
export async function checkMutations(database, { mutationIds, pushResults }) {
    const rejectedMutations = await listRejectedMutations(database);
    const violations = rejectedMutations
        .filter(({ error }) => error.code === "internal")
        .map(mutation => `Internal error: ${JSON.stringify(mutation)}`);
    for (const id of mutationIds) {
        const isRejected = rejectedMutations.some(
            mutation => mutation.id === id,
        );
        const appliedCount = pushResults.filter(
            result => result.id === id && result.status === "applied",
        ).length;
        if (appliedCount !== (isRejected ? 0 : 1)) {
            violations.push(
                `Mutation id=${id} has appliedCount=${appliedCount} isRejected=${isRejected}`,
            );
        }
    }
    return violations;
}

export async function checkCounter(database, { counterId, expectedAmount }) {
    const [counter] = await database.execute(
        "SELECT amount FROM expenses WHERE id = ?",
        [counterId],
    );
    return counter?.amount === expectedAmount
        ? []
        : [
              `Counter has amount=${counter?.amount}, expectedAmount=${expectedAmount}`,
          ];
}
