import fc from "fast-check";
import { openTestDatabase } from "../../test/database";
import { buildExpenses } from "../../test/factories/expenses";
import { buildAdjustment, buildLot } from "../../test/factories/inventory";
import { buildRefund, buildSale } from "../../test/factories/sales";
import {
    createHistoryArbitrary,
    replayEvents,
    YEARS,
} from "../../test/tradingHistory";
import { addDays } from "../Domain/dates";
import { getPeriodRange } from "../Domain/periods";
import { sumBy } from "../Domain/sums";
import { listTaxLines } from "../Domain/taxSummary";
import { getYearProfit } from "./netProfit";
import { getTaxSummary } from "./taxSummary";

async function listLines(rows) {
    const summary = await getTaxSummary(
        await openTestDatabase(rows),
        getPeriodRange("2026"),
    );
    return listTaxLines(summary).map(({ lineNumber, label, amount }) => [
        lineNumber,
        label,
        amount,
    ]);
}

/** Runs `checkYear` for each year of each generated history. */
function assertForEveryYear(historyOptions, checkYear) {
    const property = fc.asyncProperty(
        createHistoryArbitrary(historyOptions),
        async events => {
            const database = await openTestDatabase(replayEvents(events).rows);
            for (const year of YEARS) {
                const range = getPeriodRange(year);
                await checkYear(await getTaxSummary(database, range), {
                    database,
                    events,
                    year,
                    range,
                });
            }
        },
    );
    return fc.assert(property, { seed: 1040, numRuns: 60 });
}

test("a year is listed in the order of Schedule C", async () => {
    const lines = await listLines({
        inventoryItems: [
            buildLot({ purchasedOn: "2025-12-31", purchasedQuantity: 4 }),
            buildLot({
                id: "lot-2",
                purchasedOn: "2026-12-31",
                unitCost: 25_00,
                status: "incoming",
            }),
        ],
        sales: [buildSale()],
        refunds: [
            buildRefund({ amount: 3_00, returnedFees: 40, restocks: [] }),
        ],
        inventoryAdjustments: [buildAdjustment({ recoveredAmount: 8_00 })],
        expenses: buildExpenses([
            { amount: 6_00 },
            { category: "Mileage", amount: 1_40 },
        ]),
    });

    expect(lines).toEqual([
        [1, "Gross receipts", 30_00],
        [2, "Refunds", 3_00],
        [35, "Beginning inventory", 40_00],
        [36, "Purchases", 42_00],
        [41, "Ending inventory", 70_00],
        [42, "Cost of goods sold", 12_00],
        [10, "Platform fees", 3_60],
        [48, "Shipping to buyers", 5_00],
        [9, "Mileage", 1_40],
        [22, "Supplies", 6_00],
        [31, "Net profit", -1_00],
    ]);
});

test("a sale that needs a cost is a receipt, and its own line keeps it out of net profit", async () => {
    const lines = await listLines({
        inventoryItems: [buildLot({ unitCost: null })],
        sales: [buildSale()],
    });

    expect([lines[0], ...lines.slice(-2)]).toEqual([
        [1, "Gross receipts", 30_00],
        [null, "Left out: sales that need a cost", 21_00],
        [31, "Net profit", 0],
    ]);
});

describe("in any history", () => {
    test("inventory and purchases match a count of the units, and give the cost of goods sold", () =>
        assertForEveryYear(
            { allowsUnknownCosts: false },
            (summary, { events, range }) => {
                const [start, end] = [
                    addDays(range.startDay, -1),
                    range.endDay,
                ].map(day => {
                    const { rows, stock } = replayEvents(events, day);
                    return {
                        inventory: sumBy(stock, lot => lot.unitCost),
                        spent:
                            sumBy(
                                rows.inventoryItems,
                                lot => lot.purchasedQuantity * lot.unitCost,
                            ) -
                            sumBy(
                                rows.inventoryAdjustments,
                                row => row.recoveredAmount,
                            ),
                    };
                });
                const purchases = end.spent - start.spent;

                expect(summary).toMatchObject({
                    beginningInventory: start.inventory,
                    purchases,
                    endingInventory: end.inventory,
                    costOfGoods: start.inventory + purchases - end.inventory,
                });
            },
        ));

    test.each([false, true])(
        "the lines add up to the months of Profit (unknown costs: %p)",
        allowsUnknownCosts =>
            assertForEveryYear(
                { allowsUnknownCosts },
                async (summary, { database, year }) => {
                    const { months } = await getYearProfit(database, year);
                    const expectedProfit = sumBy(
                        months,
                        month => month.netProfit,
                    );

                    expect(summary.netProfit).toBe(expectedProfit);
                    expect(
                        summary.grossSales -
                            summary.refunds -
                            (summary.beginningInventory +
                                summary.purchases -
                                summary.endingInventory) -
                            summary.fees -
                            summary.shippingCost -
                            sumBy(
                                summary.categoryTotals,
                                total => total.amount,
                            ) -
                            summary.uncostedProceeds,
                    ).toBe(expectedProfit);
                },
            ),
    );
});
