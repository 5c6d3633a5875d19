import { openTestDatabase } from "../../test/database";
import { buildExpense } from "../../test/factories/expenses";
import { buildLot } from "../../test/factories/inventory";
import { buildRefund, buildSale } from "../../test/factories/sales";
import { getProfitTrend, getYearProfit, listActiveYears } from "./netProfit";

const ROWS = {
    inventoryItems: [buildLot({ purchasedOn: "2024-05-01" })],
    sales: [buildSale()],
    refunds: [buildRefund()],
    expenses: [buildExpense()],
};

test("a year’s months subtract their own expenses and refunds", async () => {
    const { netProfit, months } = await getYearProfit(
        await openTestDatabase(ROWS),
        "2026",
    );

    expect(months.map(month => month.netProfit)).toEqual([
        ...Array(10).fill(0),
        5_00,
        -16_00,
    ]);
    expect(netProfit).toBe(-11_00);
});

test("the trend crosses the year end", async () => {
    const { months } = await getProfitTrend(
        await openTestDatabase(ROWS),
        "2027-02",
    );

    expect(months.map(({ month, netProfit }) => [month, netProfit])).toEqual([
        ["2026-10", 0],
        ["2026-11", 5_00],
        ["2026-12", -16_00],
        ["2027-01", 0],
        ["2027-02", 0],
    ]);
});

test("the active years are the current one and those with records", async () => {
    expect(
        await listActiveYears(await openTestDatabase(ROWS), "2027-02-01"),
    ).toEqual(["2027", "2026", "2024"]);
});
