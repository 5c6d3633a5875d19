import { getRangeInstants } from "../../Domain/periods";

// Bounds the rows in memory, and the time for which one batch blocks the JavaScript thread.
export const BATCH_SIZE = 500;

const BOUNDS =
    "(SELECT ? AS startDay, ? AS endDay, ? AS startInstant, ? AS endInstant)";

function listBounds({ range, team }) {
    return [
        range.startDay,
        range.endDay,
        ...getRangeInstants(range, team.timeZone),
    ];
}

/**
 * @typedef {object} DataSet One file of an export. A scope is { range, team }.
 * @property {object} columns As createCsvWriter takes them.
 * @property {Function} countRows Receives (database, scope).
 * @property {Function} readRows Receives (transaction, scope, handleBatch).
 */

/**
 * The rows of `source` that meet `condition`, read in batches of `keyColumn` values. The SQL may use
 * the columns of BOUNDS. `lookups` are joins that add columns but no rows.
 * @returns {DataSet}
 */
export function createSqlDataSet({
    columns,
    selection,
    source,
    keyColumn,
    lookups = "",
    condition,
    sortOrder,
    deriveFields,
}) {
    const tables = `${BOUNDS} CROSS JOIN ${source}`;

    async function countRows(database, scope) {
        const [{ rowCount }] = await database.execute(
            `SELECT count(*) AS rowCount FROM ${tables} WHERE ${condition}`,
            listBounds(scope),
        );
        return rowCount;
    }

    async function readBatch(transaction, scope, keyRows) {
        const rows = await transaction.execute(
            `SELECT ${selection} FROM ${tables} ${lookups}
            WHERE ${keyColumn} IN (SELECT value FROM json_each(?)) ORDER BY ${sortOrder}`,
            [...listBounds(scope), JSON.stringify(keyRows.map(row => row.key))],
        );
        const { timeZone } = scope.team;
        return rows.map((row, index) => ({
            ...row,
            ...deriveFields?.(row, { timeZone, previousRow: rows[index - 1] }),
        }));
    }

    async function readRows(transaction, scope, handleBatch) {
        const keyRows = await transaction.execute(
            `SELECT DISTINCT ${keyColumn} AS key FROM ${tables} WHERE ${condition} ORDER BY ${sortOrder}`,
            listBounds(scope),
        );
        while (keyRows.length > 0) {
            const batch = keyRows.splice(0, BATCH_SIZE);
            handleBatch(await readBatch(transaction, scope, batch));
        }
    }

    return { columns, countRows, readRows };
}
