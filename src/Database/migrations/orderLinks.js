/** Builds `table` (orderId, `idColumn`), which finds the rows of `source` whose `orderIds` name an order. */
export function buildOrderLinkTable({ table, source, idColumn }) {
    const insertion = `INSERT INTO ${table} SELECT DISTINCT value, new.id FROM json_each(new.orderIds);`;
    const deletion = `DELETE FROM ${table}
        WHERE orderId IN (SELECT value FROM json_each(old.orderIds)) AND ${idColumn} = old.id;`;
    return [
        `CREATE TABLE ${table} (
            orderId TEXT,
            ${idColumn} TEXT,
            PRIMARY KEY (orderId, ${idColumn})
        ) WITHOUT ROWID`,
        `CREATE TRIGGER ${source}_INSERT_${table} AFTER INSERT ON ${source}
            BEGIN ${insertion} END`,
        `CREATE TRIGGER ${source}_UPDATE_${table} AFTER UPDATE ON ${source}
            WHEN old.orderIds IS NOT new.orderIds
            BEGIN ${deletion} ${insertion} END`,
        `CREATE TRIGGER ${source}_DELETE_${table} AFTER DELETE ON ${source}
            BEGIN ${deletion} END`,
    ];
}
