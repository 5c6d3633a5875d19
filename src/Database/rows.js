// The only code that writes synced tables. Rows are in their app form.
import { decodeRow } from "./columnTypes";

/** The length of one page of a list. */
export const PAGE_SIZE = 50;

export async function getRow(database, table, id) {
    const [row] = await database.execute(
        `SELECT * FROM ${table.name} WHERE id = ?`,
        [id],
    );
    return row ? decodeRow(table, row) : null;
}

/** Inserts or replaces `rows` in one statement. A field that a row lacks becomes null. */
export async function storeRows(transaction, table, rows) {
    const columns = Object.entries(table.columns);
    const derivedColumns = Object.entries(table.derivedColumns ?? {});
    const names = [...columns, ...derivedColumns].map(([name]) => `"${name}"`);
    const tuples = rows.map(row => [
        row.id,
        ...columns.map(([name, type]) => {
            const value = row[name] ?? null;
            return value === null ? null : type.toColumn(value);
        }),
        ...derivedColumns.map(([, deriveValue]) => deriveValue(row)),
    ]);
    await writeTable(
        transaction,
        table,
        `INSERT INTO ${table.name} (id, ${names})
        SELECT value ->> 0, ${names.map((name, index) => `value ->> ${index + 1}`)}
        FROM json_each(?) WHERE true
        ON CONFLICT (id) DO UPDATE SET ${names.map(name => `${name} = excluded.${name}`)}`,
        [JSON.stringify(tuples)],
    );
}

export async function removeRows(transaction, table, ids) {
    await writeTable(
        transaction,
        table,
        `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
    );
}

export async function removeAllRows(transaction, table) {
    await writeTable(transaction, table, `DELETE FROM ${table.name}`);
}

async function writeTable(transaction, table, sql, parameters) {
    await transaction.execute(sql, parameters);
    if (table.beforeCommit) {
        transaction.commitHooks.add(table.beforeCommit);
    }
}
