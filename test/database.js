import Sqlite from "better-sqlite3";
import { createDatabase } from "../src/Database/createDatabase";
import { migrateDatabase } from "../src/Database/migrate";
import { migrations } from "../src/Database/migrations";
import { storeRows } from "../src/Database/rows";
import { getTable } from "../src/Database/tables";
import { listQueuedMutations } from "../src/Sync/mutationQueue";

export function openTestConnection(path = ":memory:") {
    const connection = new Sqlite(path);
    return {
        async execute(sql, parameters) {
            const statement = connection.prepare(sql);
            // better-sqlite3 binds a JavaScript number as REAL.
            const values = parameters.map(value =>
                Number.isInteger(value) ? BigInt(value) : value,
            );
            if (statement.reader) {
                return statement.all(values);
            }
            statement.run(values);
            return [];
        },
        deleteFile: async () => connection.close(),
    };
}

/** Returns an `openConnection` adapter whose databases last until their `deleteFile`. */
export function createConnectionOpener() {
    const connectionsByName = new Map();
    return function openConnection(name) {
        if (!connectionsByName.has(name)) {
            connectionsByName.set(name, {
                ...openTestConnection(),
                deleteFile: async () => connectionsByName.delete(name),
            });
        }
        return connectionsByName.get(name);
    };
}

/** Stores rows, in their app form, by entity name. */
export function seedRows(database, rowsByEntity) {
    return database.runTransaction(async transaction => {
        for (const [entity, rows] of Object.entries(rowsByEntity)) {
            await storeRows(transaction, getTable(entity), rows);
        }
    });
}

export async function openTestDatabase(rowsByEntity = {}) {
    const database = createDatabase(openTestConnection());
    await migrateDatabase(database, migrations);
    await seedRows(database, rowsByEntity);
    return database;
}

export function listMutations(database) {
    return listQueuedMutations(database, Number.MAX_SAFE_INTEGER);
}
