import { parseSearchTerms } from "../Domain/orderSearch";

/**
 * @typedef {object} OrderFilter An order must match every property that is set.
 * @property {string} [searchText]
 * @property {string} [status]
 * @property {{start: string, end: string}} [range] Bounds `orderedAt`; `end` is exclusive.
 * @property {string[]} [orderIds]
 * @property {boolean} [hasNewCancellation]
 * @property {boolean} [needsReview]
 */

const TRIGRAM_LENGTH = 3;
// With more matches than this, reading orders by date is quicker than looking each match up.
const MAX_INDEXED_MATCH_COUNT = 1500;

const TEXT_MATCHES = "SELECT rowid FROM orderSearch WHERE orderSearch MATCH ?";
const AMOUNT_MATCHES = `SELECT rowNumber FROM orders WHERE total BETWEEN ? AND ?
    UNION ALL
    SELECT rowNumber FROM orderItems JOIN orders ON orders.id = orderId
    WHERE unitPrice BETWEEN ? AND ?`;

const createCondition = (sql, ...parameters) => ({ sql, parameters });
const quotePhrase = text => `"${text.replace(/"/g, '""')}"`;

async function isSearchIndexUseful(database, text) {
    if (Array.from(text).length < TRIGRAM_LENGTH) {
        return false;
    }
    const excessMatches = await database.execute(
        `${TEXT_MATCHES} LIMIT 1 OFFSET ${MAX_INDEXED_MATCH_COUNT}`,
        [quotePhrase(text)],
    );
    return excessMatches.length === 0;
}

async function buildTermCondition(database, { text, amountRange }) {
    const textCondition = (await isSearchIndexUseful(database, text))
        ? createCondition(`rowNumber IN (${TEXT_MATCHES})`, quotePhrase(text))
        : createCondition("instr(searchDocument, ?)", text);
    if (!amountRange) {
        return textCondition;
    }
    const bounds = [amountRange.min, amountRange.max];
    return createCondition(
        `(${textCondition.sql} OR rowNumber IN (${AMOUNT_MATCHES}))`,
        ...textCondition.parameters,
        ...bounds,
        ...bounds,
    );
}

/**
 * Returns the SQL condition on `orders` for `filter`, limited to the rows listed after `lastRow`.
 * @param {OrderFilter} filter
 * @returns {{sql: string, parameters: unknown[]}}
 */
export async function buildOrderCondition(
    database,
    {
        searchText = "",
        status,
        range,
        orderIds,
        hasNewCancellation,
        needsReview,
    },
    lastRow,
) {
    const conditions = [
        lastRow &&
            createCondition(
                "(orderedAt, id) < (?, ?)",
                lastRow.orderedAt,
                lastRow.id,
            ),
        // The unary plus keeps SQLite from preferring the status index to those for search.
        status &&
            createCondition(searchText ? "+status = ?" : "status = ?", status),
        range &&
            createCondition(
                "orderedAt >= ? AND orderedAt < ?",
                range.start,
                range.end,
            ),
        orderIds &&
            createCondition(
                "id IN (SELECT value FROM json_each(?))",
                JSON.stringify(orderIds),
            ),
        hasNewCancellation && createCondition("hasNewCancellation"),
        needsReview && createCondition("needsReview"),
    ].filter(Boolean);
    for (const term of parseSearchTerms(searchText)) {
        conditions.push(await buildTermCondition(database, term));
    }
    return {
        sql: conditions.map(({ sql }) => sql).join(" AND ") || "true",
        parameters: conditions.flatMap(({ parameters }) => parameters),
    };
}
