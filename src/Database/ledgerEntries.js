// Pages of sales, refunds, returns and write-offs, newest first.
import { summarizeGroups } from "./ledger";
import { PAGE_SIZE } from "./rows";

/** Reads a page of `table`, which has an index on `condition` followed by the sort columns. */
function selectEntries(
    database,
    { table = "ledgerEntries", dayColumn = "day", condition, parameters = [] },
    lastEntry,
) {
    const cursor = lastEntry
        ? [lastEntry.day, lastEntry.createdAt, lastEntry.id]
        : [];
    return database.execute(
        `SELECT entry.*, sales.platform, sales.shipState,
            coalesce(lot.title, sales.title, '') AS title,
            coalesce(lot.variant, sales.variant, '') AS variant
        FROM (
            SELECT id FROM ${table}
            WHERE ${condition} ${lastEntry ? `AND (${dayColumn}, createdAt, id) < (?, ?, ?)` : ""}
            ORDER BY ${dayColumn} DESC, createdAt DESC, id DESC LIMIT ${PAGE_SIZE}
        ) AS page
        CROSS JOIN ledgerEntries AS entry ON entry.id = page.id
        LEFT JOIN sales ON sales.id = entry.saleId
        LEFT JOIN inventoryItems AS lot ON lot.id = entry.inventoryItemId
        ORDER BY entry.day DESC, entry.createdAt DESC, entry.id DESC`,
        [...parameters, ...cursor],
    );
}

async function addDayProfits(database, entries) {
    const dayRows = await database.execute(
        "SELECT * FROM ledgerDays WHERE NOT needsCost AND day IN (SELECT value FROM json_each(?))",
        [JSON.stringify(entries.map(entry => entry.day))],
    );
    const summariesByDay = summarizeGroups(dayRows, "day");
    return entries.map(entry => ({
        ...entry,
        dayProfit: summariesByDay.get(entry.day)?.profit,
    }));
}

/** `filter` is "all", "needsCost" or a ship state. With "all", each entry has its `dayProfit`, if known. */
export async function listBoardEntries(database, filter, lastEntry) {
    if (filter === "all") {
        const entries = await selectEntries(
            database,
            { condition: "true" },
            lastEntry,
        );
        return addDayProfits(database, entries);
    }
    const selection =
        filter === "needsCost"
            ? { condition: "needsCost AND kind = 'sale'" }
            : {
                  table: "sales",
                  dayColumn: "soldAt",
                  condition: "shipState = ?",
                  parameters: [filter],
              };
    return selectEntries(database, selection, lastEntry);
}

export function listProductEntries(database, productKey, lastEntry) {
    return selectEntries(
        database,
        { condition: "productKey = ?", parameters: [productKey] },
        lastEntry,
    );
}
