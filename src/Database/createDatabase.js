/** Returns a function that runs the asynchronous tasks given to it one at a time, in order. */
export function createTaskQueue() {
    let lastTask = Promise.resolve();
    return function enqueueTask(task) {
        const result = lastTask.then(task);
        lastTask = result.catch(() => {});
        return result;
    };
}

/**
 * Serializes the use of one SQLite connection. `execute` resolves to the statement's rows.
 * Inside `runTransaction`, use the callback's `transaction`; awaiting the database deadlocks.
 */
export function createDatabase(connection) {
    const enqueueTask = createTaskQueue();
    let isDeleted = false;

    function execute(sql, parameters = []) {
        // A query or a sync can still be under way when its membership ends.
        if (isDeleted) {
            throw new Error("execute was called after deleteFile");
        }
        return connection.execute(sql, parameters);
    }

    async function deleteFile() {
        await connection.deleteFile();
        isDeleted = true;
    }

    async function runTransaction(callback) {
        // Each function in `commitHooks` runs once, before the commit.
        const transaction = { execute, commitHooks: new Set() };
        await execute("BEGIN");
        try {
            const result = await callback(transaction);
            for (const runHook of transaction.commitHooks) {
                await runHook(transaction);
            }
            await execute("COMMIT");
            return result;
        } catch (error) {
            await execute("ROLLBACK");
            throw error;
        }
    }

    return {
        execute: (sql, parameters) =>
            enqueueTask(() => execute(sql, parameters)),
        runTransaction: callback => enqueueTask(() => runTransaction(callback)),
        deleteFile: () => enqueueTask(deleteFile),
    };
}
