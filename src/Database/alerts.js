import { updateRow } from "../Sync/edits";
import { decodeRow } from "./columnTypes";
import { PAGE_SIZE } from "./rows";
import { alertPreferencesTable, alertsTable } from "./tables/alerts";

// A badge shows no more than "99+".
const MAX_COUNTED_ALERTS = 100;

// An alert of a muted kind is listed, but never as unread.
const IS_UNREAD = `(
    createdAt > coalesce((SELECT readUntil FROM alertPreferences), '')
    AND NOT isRead
    AND kind NOT IN (SELECT value FROM alertPreferences, json_each(mutedKinds))
)`;

/** Returns null until the first sync has brought them. */
export async function getAlertPreferences(database) {
    const [row] = await database.execute("SELECT * FROM alertPreferences");
    return row ? decodeRow(alertPreferencesTable, row) : null;
}

export async function updateAlertPreferences(transaction, fields) {
    const { id } = await getAlertPreferences(transaction);
    await updateRow(transaction, alertPreferencesTable, id, fields);
}

export async function setAlertKindMuted(transaction, { kind, isMuted }) {
    const { mutedKinds } = await getAlertPreferences(transaction);
    const otherKinds = mutedKinds.filter(mutedKind => mutedKind !== kind);
    await updateAlertPreferences(transaction, {
        mutedKinds: isMuted ? [...otherKinds, kind] : otherKinds,
    });
}

async function selectAlertPage(database, { isUnread, lastRow, limit }) {
    const rows = await database.execute(
        `SELECT * FROM alerts
        WHERE ${isUnread ? "" : "NOT"} ${IS_UNREAD} ${lastRow ? "AND (createdAt, id) < (?, ?)" : ""}
        ORDER BY createdAt DESC, id DESC LIMIT ?`,
        lastRow ? [lastRow.createdAt, lastRow.id, limit] : [limit],
    );
    return rows.map(row => ({ ...row, isUnread }));
}

/** Returns one page of the unread alerts followed by the others, each newest first. */
export async function listAlerts(database, lastRow) {
    if (lastRow && !lastRow.isUnread) {
        return selectAlertPage(database, {
            isUnread: false,
            lastRow,
            limit: PAGE_SIZE,
        });
    }
    const unreadAlerts = await selectAlertPage(database, {
        isUnread: true,
        lastRow,
        limit: PAGE_SIZE,
    });
    const otherAlerts = await selectAlertPage(database, {
        isUnread: false,
        limit: PAGE_SIZE - unreadAlerts.length,
    });
    return [...unreadAlerts, ...otherAlerts];
}

export async function countUnreadAlerts(database) {
    const rows = await database.execute(
        `SELECT 1 FROM alerts WHERE ${IS_UNREAD} LIMIT ?`,
        [MAX_COUNTED_ALERTS],
    );
    return rows.length;
}

export async function markAlertRead(transaction, id) {
    // A notification can outlast its alert.
    const [alert] = await transaction.execute(
        `SELECT 1 FROM alerts WHERE id = ? AND ${IS_UNREAD}`,
        [id],
    );
    if (alert) {
        await updateRow(transaction, alertsTable, id, { isRead: true });
    }
}

/** Alerts that this phone has not received yet stay unread. */
export async function markAllAlertsRead(transaction) {
    const [{ readUntil }] = await transaction.execute(
        "SELECT max(createdAt) AS readUntil FROM alerts",
    );
    await updateAlertPreferences(transaction, { readUntil });
}

/**
 * Returns `pendingIds`, the alerts that await this phone's notification, and `alerts`: the unread
 * ones among them, with those shown in the hours before, whose burst they may continue.
 */
export async function readPendingAlerts(transaction) {
    const pendingRows = await transaction.execute(
        `SELECT id, createdAt FROM alerts
        WHERE id IN (SELECT alertId FROM alertNotifications WHERE isPending) ORDER BY createdAt`,
    );
    if (pendingRows.length === 0) {
        return { pendingIds: [], alerts: [] };
    }
    const alerts = await transaction.execute(
        `SELECT alerts.*, isPending FROM alerts JOIN alertNotifications ON alertId = id
        WHERE createdAt >= strftime('%Y-%m-%dT%H:%M:%SZ', ?, '-6 hours') AND ${IS_UNREAD}
        ORDER BY createdAt, isPending, alerts.rowid`,
        [pendingRows[0].createdAt],
    );
    return { pendingIds: pendingRows.map(row => row.id), alerts };
}

export async function markAlertsNotified(database, alertIds) {
    await database.execute(
        "UPDATE alertNotifications SET isPending = 0 WHERE alertId IN (SELECT value FROM json_each(?))",
        [JSON.stringify(alertIds)],
    );
}
