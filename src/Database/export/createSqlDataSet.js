/**
 * @typedef {object} DataSet One file of an export.
 * @property {object} columns As writeCsv takes them.
 * @property {Function} countRows Receives (database, range, timeZone).
 * @property {Function} listRows Receives the same.
 */

/**
 * The rows of `source` that meet `condition`, whose parameters are `getParameters(range, timeZone)`.
 * `lookups` are joins that add columns but no rows, so counting skips them.
 * @returns {DataSet}
 */
export function createSqlDataSet({
    columns,
    selection,
    source,
    lookups = "",
    condition,
    getParameters = ({ startDay, endDay }) => [startDay, endDay],
    sortOrder,
    deriveFields,
}) {
    return {
        columns,

        async countRows(database, range, timeZone) {
            const [{ rowCount }] = await database.execute(
                `SELECT count(*) AS rowCount FROM ${source} WHERE ${condition}`,
                getParameters(range, timeZone),
            );
            return rowCount;
        },

        async listRows(database, range, timeZone) {
            const rows = await database.execute(
                `SELECT ${selection} FROM ${source} ${lookups} WHERE ${condition} ORDER BY ${sortOrder}`,
                getParameters(range, timeZone),
            );
            return rows.map((row, index) => ({
                ...row,
                ...deriveFields?.(row, {
                    timeZone,
                    previousRow: rows[index - 1],
                }),
            }));
        },
    };
}
