import { openTestDatabase, seedRows } from "../../test/database";
import { buildAdjustment, buildLot } from "../../test/factories/inventory";
import { buildRefund, buildSale } from "../../test/factories/sales";
import {
    getLedgerSummary,
    getMonthSummary,
    getSummariesByMonth,
} from "./ledger";
import { listBoardEntries } from "./ledgerEntries";
import { getLot } from "./lots";
import { PAGE_SIZE } from "./rows";
import { deleteSale } from "./sales";

const YEAR = { startDay: "2026-01-01", endDay: "2026-12-31" };
const PARTIAL_REFUND = buildRefund({
    amount: 500,
    returnedFees: 0,
    restocks: [],
});

function openWithSale(rowsByEntity) {
    return openTestDatabase({
        inventoryItems: [buildLot()],
        sales: [buildSale()],
        ...rowsByEntity,
    });
}

test("a full refund with restock counts in its own month", async () => {
    const database = await openWithSale({ refunds: [buildRefund()] });

    const summaries = await getSummariesByMonth(database, YEAR);

    expect(summaries.get("2026-11")).toMatchObject({
        payout: 2600,
        profit: 1100,
    });
    expect(summaries.get("2026-12")).toMatchObject({
        refunds: 3000,
        profit: -1600,
    });
});

test("a partial refund without restock costs only its amount", async () => {
    const database = await openWithSale({
        refunds: [PARTIAL_REFUND],
    });

    expect(await getMonthSummary(database, "2026-12")).toMatchObject({
        profit: -500,
        costOfGoods: 0,
    });
});

test("a return's unrecovered cost counts in its month", async () => {
    const database = await openWithSale({
        inventoryAdjustments: [buildAdjustment({ adjustedOn: "2026-12-31" })],
    });

    expect(await getMonthSummary(database, "2026-12")).toMatchObject({
        grossSales: 0,
        costOfGoods: 200,
        profit: -200,
    });
});

test("a sale that needs a cost is counted, and left out of profit with its refund", async () => {
    const database = await openWithSale({
        inventoryItems: [buildLot({ unitCost: null })],
        refunds: [PARTIAL_REFUND],
    });

    expect(await getLedgerSummary(database, YEAR)).toMatchObject({
        grossSales: 3000,
        needsCostCount: 1,
        uncostedProceeds: 1600,
        profit: 0,
    });
});

test("one lot without a cost makes a multi-lot sale need a cost", async () => {
    const allocations = ["lot-1", "lot-2"].map(inventoryItemId => ({
        inventoryItemId,
        quantity: 1,
    }));
    const database = await openTestDatabase({
        inventoryItems: [buildLot(), buildLot({ id: "lot-2", unitCost: null })],
        sales: [buildSale({ quantity: 2, allocations })],
    });

    expect(await getLedgerSummary(database, YEAR)).toMatchObject({
        needsCostCount: 1,
        profit: 0,
    });
});

test("correcting a cost corrects profit", async () => {
    const database = await openWithSale();

    await seedRows(database, { inventoryItems: [buildLot({ unitCost: 0 })] });

    expect(await getLedgerSummary(database, YEAR)).toMatchObject({
        needsCostCount: 0,
        profit: 2100,
    });
});

test("adding a cost brings a sale's refund into profit with it", async () => {
    const database = await openWithSale({
        inventoryItems: [buildLot({ unitCost: null })],
        refunds: [PARTIAL_REFUND],
    });

    await seedRows(database, { inventoryItems: [buildLot()] });

    expect((await getLedgerSummary(database, YEAR)).profit).toBe(600);
});

test("deleting a sale offline undoes its refund too", async () => {
    const database = await openWithSale({ refunds: [buildRefund()] });

    await database.runTransaction(transaction =>
        deleteSale(transaction, "sale-1"),
    );

    expect(await getLedgerSummary(database, YEAR)).toMatchObject({
        refunds: 0,
        profit: 0,
    });
    expect(await getLot(database, "lot-1")).toMatchObject({ quantity: 2 });
});

test("a packer's sale, which has no amounts, makes no entry", async () => {
    const database = await openTestDatabase({
        sales: [{ id: "sale-1", quantity: 1, soldAt: "2026-11-19" }],
    });

    expect(await listBoardEntries(database, "all", null)).toEqual([]);
});

test.each(["all", "to_pack"])(
    "the board's %s pages return each sale once",
    async filter => {
        const sales = Array.from({ length: PAGE_SIZE + 5 }, (value, index) =>
            buildSale({ id: `sale-${index}` }),
        );
        const database = await openWithSale({ sales });

        const firstPage = await listBoardEntries(database, filter, null);
        const secondPage = await listBoardEntries(
            database,
            filter,
            firstPage.at(-1),
        );

        expect(
            [...firstPage, ...secondPage].map(({ id }) => id).sort(),
        ).toEqual(sales.map(({ id }) => id).sort());
    },
);
