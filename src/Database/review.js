import { updateRow } from "../Sync/edits";
import { decodeRow } from "./columnTypes";
import { listOrders } from "./orders";
import { PAGE_SIZE } from "./rows";
import { sourceEmailsTable } from "./tables/orders";

// In the order that Review lists them. An email's kind is its `reviewReason`.
const ENTRY_KINDS = ["held", "refund", "order", "not_understood"];

/** Each email has the `currency` and the `lots` of its orders. */
async function listEmailsToReview(database, reviewReason, lastRow) {
    const rows = await database.execute(
        `SELECT *, (SELECT currency FROM orders WHERE id = orderIds ->> 0) AS currency
        FROM sourceEmails
        WHERE needsReview AND reviewReason = ? ${lastRow ? "AND (receivedAt, id) < (?, ?)" : ""}
        ORDER BY receivedAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
        lastRow
            ? [reviewReason, lastRow.receivedAt, lastRow.id]
            : [reviewReason],
    );
    const emails = rows.map(row => decodeRow(sourceEmailsTable, row));
    const lots = await database.execute(
        `SELECT lots.*, orderId FROM orderItems JOIN lots ON orderItemId = orderItems.id
        WHERE orderId IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(emails.flatMap(email => email.orderIds))],
    );
    return emails.map(email => ({
        ...email,
        lots: lots.filter(lot => email.orderIds.includes(lot.orderId)),
    }));
}

/** Returns one page of the order summaries and emails to review, each with its `kind`. */
export async function listReviewEntries(database, lastEntry) {
    const startIndex = lastEntry ? ENTRY_KINDS.indexOf(lastEntry.kind) : 0;
    const entries = [];
    for (const kind of ENTRY_KINDS.slice(startIndex)) {
        const lastRow = kind === lastEntry?.kind ? lastEntry : null;
        const rows =
            kind === "order"
                ? await listOrders(database, { needsReview: true }, lastRow)
                : await listEmailsToReview(database, kind, lastRow);
        entries.push(...rows.map(row => ({ ...row, kind })));
    }
    return entries.slice(0, PAGE_SIZE);
}

export async function countReviewEntries(database) {
    const [{ entryCount }] = await database.execute(
        `SELECT (SELECT count(*) FROM orders WHERE needsReview)
            + (SELECT count(*) FROM sourceEmails WHERE needsReview) AS entryCount`,
    );
    return entryCount;
}

export function acceptEmail(transaction, sourceEmailId) {
    return updateRow(transaction, sourceEmailsTable, sourceEmailId, {
        reviewState: "accepted",
    });
}

export function dismissEmail(transaction, sourceEmailId) {
    return updateRow(transaction, sourceEmailsTable, sourceEmailId, {
        reviewState: "dismissed",
    });
}

/** Links `email` to the order that the user made from it, which ends its review. */
export function linkEmail(transaction, email, orderId) {
    return updateRow(transaction, sourceEmailsTable, email.id, {
        orderIds: [...email.orderIds, orderId],
        reviewState: "dismissed",
    });
}
