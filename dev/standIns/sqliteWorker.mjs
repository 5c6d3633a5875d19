// SQLite on the browser's private file system. One tab at a time can open it.
import initializeSqlite from "../../node_modules/@sqlite.org/sqlite-wasm/index.mjs";

const poolPromise = initializeSqlite().then(sqlite =>
    sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 }),
);
const connectionsByName = new Map();

const methods = {
    execute(pool, { name, sql, parameters }) {
        if (!connectionsByName.has(name)) {
            connectionsByName.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
        }
        return connectionsByName
            .get(name)
            .selectObjects(sql, parameters.length ? parameters : undefined);
    },
    listFiles: pool => pool.getFileNames(),
    deleteFile(pool, { name }) {
        connectionsByName.get(name)?.close();
        connectionsByName.delete(name);
        pool.unlink(`/${name}`);
    },
};

self.onmessage = async ({ data, ports: [port] }) => {
    try {
        port.postMessage({
            rows: methods[data.method](await poolPromise, data),
        });
    } catch (error) {
        port.postMessage({ error: error.message });
    }
};
