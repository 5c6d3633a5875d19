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

const TEXT_MATCHES = "SELECT rowid FROM orderSearch WHERE orderSearch MATCH ?";
const AMOUNT_MATCHES = `SELECT rowNumber FROM orders WHERE total BETWEEN ? AND ?
    UNION ALL
    SELECT rowNumber FROM orderItems JOIN orders ON orders.id = orderId
    WHERE unitPrice BETWEEN ? AND ?`;

const createCondition = (sql, ...parameters) => ({ sql, parameters });
const hasTrigram = term => Array.from(term.text).length >= TRIGRAM_LENGTH;
const isIndexedWord = term => hasTrigram(term) && !term.amountRange;
const quoteTerm = term => `"${term.text.replace(/"/g, '""')}"`;

function buildMatchCondition(terms) {
    return createCondition(
        `rowNumber IN (${TEXT_MATCHES})`,
        terms.map(quoteTerm).join(" "),
    );
}

function buildTermCondition(term) {
    const textCondition = hasTrigram(term)
        ? buildMatchCondition([term])
        : createCondition("instr(searchDocument, ?)", term.text);
    if (!term.amountRange) {
        return textCondition;
    }
    const { min, max } = term.amountRange;
    return createCondition(
        `(${textCondition.sql} OR rowNumber IN (${AMOUNT_MATCHES}))`,
        ...textCondition.parameters,
        min,
        max,
        min,
        max,
    );
}

function buildSearchConditions(searchText) {
    const terms = parseSearchTerms(searchText);
    // FTS5 intersects the words of one MATCH much faster than SQLite intersects subqueries.
    const words = terms.filter(isIndexedWord);
    return [
        words.length > 0 && buildMatchCondition(words),
        ...terms.filter(term => !isIndexedWord(term)).map(buildTermCondition),
    ];
}

/**
 * Returns the SQL condition on `orders` for `filter`, limited to the rows listed after `lastRow`.
 * @param {OrderFilter} filter
 * @returns {{sql: string, parameters: unknown[]}}
 */
export function buildOrderCondition(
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
        status && createCondition("status = ?", status),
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
        ...buildSearchConditions(searchText),
    ].filter(Boolean);
    return {
        sql: conditions.map(({ sql }) => sql).join(" AND ") || "true",
        parameters: conditions.flatMap(({ parameters }) => parameters),
    };
}
