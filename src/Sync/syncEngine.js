import { pullPage } from "./pull";
import { pushBatch } from "./push";

export async function readSyncStatus(database) {
    const [status] = await database.execute(
        `SELECT isComplete, lastSyncedAt,
            (SELECT count(*) FROM mutations WHERE error IS NULL) AS queuedCount,
            (SELECT count(*) FROM mutations WHERE error IS NOT NULL) AS rejectedCount
        FROM syncState`,
    );
    return { ...status, isComplete: Boolean(status.isComplete) };
}

/**
 * Keeps one membership's database in step with the server, one sync at a time.
 * `listener` may have onStatusChange(fields), onRowsChange() and onMembership(membership).
 */
export function createSyncEngine({
    database,
    apiClient,
    teamId,
    listener = {},
}) {
    const context = { database, apiClient, teamId };
    let runningSync = null;
    let isSyncRequested = false;
    let isStopped = false;

    function notifyListener(eventName, value) {
        if (!isStopped) {
            listener[eventName]?.(value);
        }
    }

    async function pushQueue() {
        while (!isStopped && (await pushBatch(context)) > 0) {
            notifyListener("onStatusChange", await readSyncStatus(database));
            notifyListener("onRowsChange");
        }
    }

    async function pullChanges() {
        let page = null;
        while (!isStopped && (page === null || page.hasMore)) {
            page = await pullPage(context, page);
            const status = await readSyncStatus(database);
            notifyListener("onStatusChange", {
                ...status,
                progress: page.progress,
                error: null,
            });
            if (page.requiresFullSync || Object.keys(page.changes).length > 0) {
                notifyListener("onRowsChange");
            }
            notifyListener("onMembership", page.membership);
        }
    }

    async function runRequestedSyncs() {
        while (isSyncRequested) {
            isSyncRequested = false;
            try {
                await pushQueue();
                await pullChanges();
            } catch (error) {
                notifyListener("onStatusChange", { error });
            }
        }
        runningSync = null;
    }

    /** Resolves after a sync that began after this call. A failure goes to onStatusChange. */
    function synchronize() {
        isSyncRequested = true;
        runningSync ??= runRequestedSyncs();
        return runningSync;
    }

    /** Commits the local edits of `callback(transaction)`, then syncs in the background. */
    async function runEdit(callback) {
        const result = await database.runTransaction(callback);
        notifyListener("onStatusChange", await readSyncStatus(database));
        notifyListener("onRowsChange");
        synchronize();
        return result;
    }

    function stop() {
        isStopped = true;
    }

    return { synchronize, runEdit, stop };
}
