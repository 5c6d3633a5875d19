import { openTestDatabase } from "../../test/database";
import { buildExpenses } from "../../test/factories/expenses";
import { getPeriodRange } from "../Domain/periods";
import {
    deleteExpense,
    getExpenseTotalsByPeriod,
    listCategoryTotals,
    listExpenses,
    updateExpense,
} from "./expenses";
import { PAGE_SIZE } from "./rows";

const NOVEMBER = getPeriodRange("2026-11");

function openWithExpenses(fieldSets) {
    return openTestDatabase({ expenses: buildExpenses(fieldSets) });
}

test("pages hold each expense of the range once", async () => {
    const database = await openWithExpenses([
        { date: "2026-10-31" },
        { date: "2026-12-01" },
        ...Array(PAGE_SIZE + 5).fill({}),
    ]);

    const firstPage = await listExpenses(database, NOVEMBER, null);
    const secondPage = await listExpenses(database, NOVEMBER, firstPage.at(-1));

    expect(secondPage).toHaveLength(5);
    expect(new Set([...firstPage, ...secondPage].map(row => row.id)).size).toBe(
        PAGE_SIZE + 5,
    );
});

test("category totals include the first and the last day, largest first", async () => {
    const database = await openWithExpenses([
        { date: "2026-11-01" },
        { date: "2026-11-30" },
        { date: "2026-12-01" },
        { category: "Storage", amount: 89_00 },
    ]);

    expect(await listCategoryTotals(database, NOVEMBER)).toEqual([
        { category: "Storage", amount: 89_00, expenseCount: 1 },
        { category: "Supplies", amount: 12_00, expenseCount: 2 },
    ]);
});

test("totals follow an edit and a deletion", async () => {
    const database = await openWithExpenses([{}, {}]);

    await database.runTransaction(async transaction => {
        await updateExpense(transaction, {
            id: "expense-1",
            date: "2025-03-02",
            amount: 7_50,
        });
        await deleteExpense(transaction, "expense-2");
    });

    expect(
        Object.fromEntries(await getExpenseTotalsByPeriod(database)),
    ).toEqual({ 2025: 7_50, "2025-03": 7_50 });
});
