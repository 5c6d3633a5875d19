// What would make a tax summary wrong. Earlier years count too: they set the beginning inventory.
import { getRangeInstants } from "../Domain/periods";

/** By problem kind, a query for its `count` and the params of the route that fixes it. */
function buildQueries(range, timeZone) {
    const { startDay, endDay } = range;
    const [, endInstant] = getRangeInstants(range, timeZone);
    const [, firstDayEnd] = getRangeInstants(
        { startDay, endDay: startDay },
        timeZone,
    );
    return {
        uncostedLots: [
            "SELECT count(*) AS count FROM lotStock WHERE unitCost IS NULL AND purchasedOn <= ?",
            [endDay],
        ],
        uncostedSales: [
            `SELECT total(rowCount) AS count FROM ledgerDays
            WHERE needsCost AND kind = 'sale' AND day BETWEEN ? AND ?`,
            [startDay, endDay],
        ],
        // Units that left before their purchase make the inventory negative on the days between.
        misdatedLots: [
            `SELECT count(DISTINCT inventoryItemId) AS count, min(inventoryItemId) AS inventoryItemId
            FROM earlyMovements
            WHERE (day < ? AND purchasedOn >= ?) OR (day <= ? AND purchasedOn > ?)`,
            [startDay, startDay, endDay, endDay],
        ],
        ordersToReview: [
            "SELECT count(*) AS count FROM orders WHERE needsReview AND NOT isPersonal AND orderedAt < ?",
            [endInstant],
        ],
        emailsToReview: [
            "SELECT count(*) AS count FROM sourceEmails WHERE needsReview AND receivedAt < ?",
            [endInstant],
        ],
        stoppedInboxes: [
            `SELECT count(*) AS count FROM inboxes
            WHERE status IN ('paused', 'error', 'revoked')
                AND (coalesce(lastScanAt, '') < ? OR scannedSince >= ?)`,
            [endInstant, firstDayEnd],
        ],
        unscannedMail: [
            "SELECT count(*) AS count, min(id) AS inboxId FROM inboxes WHERE status = 'active' AND scannedSince >= ?",
            [firstDayEnd],
        ],
    };
}

/** Returns { kind, count, ...params } for each kind of problem that affects `range`. */
export async function listTaxProblems(database, range, timeZone) {
    const problems = await Promise.all(
        Object.entries(buildQueries(range, timeZone)).map(
            async ([kind, [sql, parameters]]) => {
                const [row] = await database.execute(sql, parameters);
                return { kind, ...row };
            },
        ),
    );
    return problems.filter(problem => problem.count > 0);
}
