import { fetchPage } from "../Api/sync";
import { removeAllRows } from "../Database/rows";
import { tables } from "../Database/tables";
import { getCurrentInstant } from "../Domain/dates";
import { storeServerRows } from "./serverRows";

/**
 * Fetches the next page, stores it together with its cursor, and returns it. The page after it
 * downloads meanwhile, for the call that receives this one as `previousPage`.
 */
export async function pullPage({ database, apiClient, teamId }, previousPage) {
    const fetchAfter = cursor => fetchPage(apiClient, { teamId, cursor });
    const [{ cursor }] = await database.execute("SELECT cursor FROM syncState");
    const page = (await previousPage?.prefetch) ?? (await fetchAfter(cursor));
    // The next call repeats a failed prefetch, and reports the error.
    const prefetch = page.hasMore
        ? fetchAfter(page.cursor).catch(() => null)
        : null;
    await database.runTransaction(transaction => storePage(transaction, page));
    return { ...page, prefetch };
}

async function storePage(transaction, page) {
    for (const table of tables) {
        if (page.requiresFullSync) {
            await removeAllRows(transaction, table);
        }
        if (table.name in page.changes) {
            await storeServerRows(transaction, table, {
                rows: page.changes[table.name],
                deletedIds: page.deletions[table.name] ?? [],
            });
        }
    }
    await transaction.execute(
        "UPDATE syncState SET cursor = ?, isComplete = ?, lastSyncedAt = coalesce(?, lastSyncedAt)",
        [
            page.cursor,
            Number(!page.hasMore),
            page.hasMore ? null : getCurrentInstant(),
        ],
    );
}
