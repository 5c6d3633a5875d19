import { addDays } from "../Domain/dates";
import { getLedgerSummary } from "./ledger";
import { getProfitSummary } from "./netProfit";

const EARLIEST_DAY = "0001-01-01";

/** The cost of the lots bought in a range, incoming ones too, less the amounts recovered in it. */
async function getNetPurchases(database, { startDay, endDay }, ledgerSummary) {
    const [{ cost }] = await database.execute(
        `SELECT total(purchasedQuantity * unitCost) AS cost
        FROM inventoryItems WHERE purchasedOn BETWEEN ? AND ?`,
        [startDay, endDay],
    );
    return cost - ledgerSummary.recoveredAmount;
}

/** Inventory at the end of `endDay`: all purchases that have not become cost of goods sold. */
async function getInventoryValue(database, endDay) {
    const range = { startDay: EARLIEST_DAY, endDay };
    const ledgerSummary = await getLedgerSummary(database, range);
    const purchases = await getNetPurchases(database, range, ledgerSummary);
    return purchases - ledgerSummary.costOfGoods;
}

/** Returns the profit summary of `range` with its inventory figures. */
export async function getTaxSummary(database, range) {
    const summary = await getProfitSummary(database, range);
    return {
        ...summary,
        beginningInventory: await getInventoryValue(
            database,
            addDays(range.startDay, -1),
        ),
        purchases: await getNetPurchases(database, range, summary),
        endingInventory: await getInventoryValue(database, range.endDay),
    };
}
