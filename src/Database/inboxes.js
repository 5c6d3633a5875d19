import { decodeRow } from "./columnTypes";
import { inboxesTable } from "./tables/inboxes";

const NEEDS_ATTENTION = "status IN ('revoked', 'error')";

async function queryInboxes(database, sql) {
    const rows = await database.execute(sql);
    return rows.map(row => decodeRow(inboxesTable, row));
}

/** Returns every inbox with its `orderCount`: failed ones first, paused ones last. */
export function listInboxes(database) {
    return queryInboxes(
        database,
        `SELECT *, (SELECT count(*) FROM orders WHERE inboxId = inboxes.id) AS orderCount
        FROM inboxes
        ORDER BY ${NEEDS_ATTENTION} DESC, status = 'paused', address`,
    );
}

/** Returns the revoked inboxes, then those whose last scan failed. */
export function listFailedInboxes(database) {
    return queryInboxes(
        database,
        `SELECT * FROM inboxes WHERE ${NEEDS_ATTENTION}
        ORDER BY status = 'error', address`,
    );
}

export async function countInboxes(database) {
    const [{ inboxCount }] = await database.execute(
        "SELECT count(*) AS inboxCount FROM inboxes",
    );
    return inboxCount;
}
