import fc from "fast-check";
import { parseCsv, sumColumn } from "../../../test/csv";
import { openTestDatabase } from "../../../test/database";
import { buildExpense } from "../../../test/factories/expenses";
import { buildAdjustment, buildLot } from "../../../test/factories/inventory";
import { buildOrderRows } from "../../../test/factories/orders";
import { buildPackage } from "../../../test/factories/packages";
import { buildRefund, buildSale } from "../../../test/factories/sales";
import {
    createHistoryArbitrary,
    replayEvents,
} from "../../../test/tradingHistory";
import { addDays } from "../../Domain/dates";
import { getPeriodRange } from "../../Domain/periods";
import { getTaxSummary } from "../taxSummary";
import { BATCH_SIZE } from "./createSqlDataSet";
import { buildExportFiles, countExportRows } from "./files";

const SCOPE = {
    range: getPeriodRange("2026"),
    team: { currency: "USD", timeZone: "America/Los_Angeles" },
};
const DELIVERED_PACKAGE = buildPackage({
    status: "delivered",
    deliveredAt: "2026-11-19T03:00:00Z",
    carrier: "USPS",
    trackingNumber: "9400111899223197428490",
    orderIds: ["order-1"],
});

async function exportRecords(database, dataSet) {
    const [file] = await buildExportFiles(database, { dataSet, ...SCOPE });
    return parseCsv(file.content);
}

test("“all” is one file per data set, with the rows that were counted", async () => {
    const database = await openTestDatabase({
        ...buildOrderRows([{ items: [{}, {}] }]),
        inventoryItems: [buildLot()],
        sales: [buildSale()],
        expenses: [buildExpense()],
        packages: [DELIVERED_PACKAGE],
    });
    const expectedCounts = {
        orders: 2,
        sales: 1,
        expenses: 1,
        inventory: 1,
        packages: 1,
        taxes: 10,
    };

    const files = await buildExportFiles(database, {
        dataSet: "all",
        ...SCOPE,
    });

    expect(
        files.map(file => [file.name, parseCsv(file.content).length]),
    ).toEqual(
        Object.entries(expectedCounts).map(([name, count]) => [
            `flipcrate-${name}-2026-01-01-to-2026-12-31.csv`,
            count,
        ]),
    );
    expect(await countExportRows(database, SCOPE)).toEqual({
        all: 16,
        ...expectedCounts,
    });
});

test("an order’s total appears once, in its own currency, with or without items", async () => {
    const database = await openTestDatabase(
        buildOrderRows([
            {
                items: [
                    { title: "Pokémon 151" },
                    { title: "Kobe 6", variant: "10" },
                ],
            },
            { items: [], currency: "CAD" },
        ]),
    );

    expect(await exportRecords(database, "orders")).toMatchObject([
        {
            Item: "Pokémon 151",
            "Order number": '="102003418827"',
            "Order total": "130.63",
            Currency: "USD",
        },
        { Item: "Kobe 6 · Size 10", "Unit price": "59.99", "Order total": "" },
        { Item: "", "Order total": "130.63", Currency: "CAD" },
    ]);
});

test("orders are selected and dated by the team’s day", async () => {
    const database = await openTestDatabase(
        buildOrderRows(
            [
                "2026-01-01T07:59:59Z",
                "2026-01-01T08:00:00Z",
                "2027-01-01T05:00:00Z",
                "2027-01-01T08:00:00Z",
            ].map(orderedAt => ({ orderedAt })),
        ),
    );

    expect(await exportRecords(database, "orders")).toMatchObject([
        { Date: "2026-01-01" },
        { Date: "2026-12-31" },
    ]);
});

test("orders beyond one batch are each exported once, oldest first", async () => {
    const orders = Array.from({ length: BATCH_SIZE + 1 }, (_, index) => ({
        orderedAt: `${addDays("2026-01-01", index % 300)}T20:00:00Z`,
        total: 1,
        items: [{}, {}, {}],
    }));
    const database = await openTestDatabase(buildOrderRows(orders));

    const records = await exportRecords(database, "orders");

    const days = records.map(record => record.Date);
    expect(days).toEqual([...days].sort());
    expect(records).toHaveLength(3 * orders.length);
    expect(sumColumn(records, "Order total")).toBe(orders.length);
});

test("sales include refunds and write-offs", async () => {
    const database = await openTestDatabase({
        inventoryItems: [buildLot()],
        inventoryAdjustments: [buildAdjustment({ kind: "write_off" })],
        sales: [buildSale()],
        refunds: [buildRefund()],
    });

    expect(await exportRecords(database, "sales")).toMatchObject([
        { Type: "Write-off", Price: "", Recovered: "8.00", Profit: "-2.00" },
        { Type: "Sale", Price: "30.00", Payout: "26.00", Profit: "11.00" },
        {
            Type: "Refund",
            Price: "-30.00",
            "Item cost": "-10.00",
            Profit: "-16.00",
        },
    ]);
});

test("an unknown cost is empty, never 0", async () => {
    const database = await openTestDatabase({
        inventoryItems: [buildLot({ unitCost: null })],
        sales: [buildSale()],
    });

    expect(await exportRecords(database, "sales")).toMatchObject([
        { "Item cost": "", Profit: "", "Needs cost": "Yes" },
    ]);
    expect(await exportRecords(database, "inventory")).toMatchObject([
        { "Unit cost": "", "Ending value": "" },
    ]);
});

test("a package names its order and keeps every digit of its tracking number", async () => {
    const database = await openTestDatabase({
        ...buildOrderRows([{}]),
        packages: [DELIVERED_PACKAGE],
    });

    expect(await exportRecords(database, "packages")).toMatchObject([
        {
            Date: "2026-11-18",
            Status: "Delivered",
            Retailer: "Target",
            "Tracking number": '="9400111899223197428490"',
        },
    ]);
});

test("in any history, the files add up to the tax summary", () => {
    const property = fc.asyncProperty(
        createHistoryArbitrary({ allowsUnknownCosts: false }),
        async events => {
            const database = await openTestDatabase(replayEvents(events).rows);
            const sales = await exportRecords(database, "sales");
            const expenses = await exportRecords(database, "expenses");
            const lots = await exportRecords(database, "inventory");

            expect(await getTaxSummary(database, SCOPE.range)).toMatchObject({
                payout: sumColumn(sales, "Payout"),
                netProfit:
                    sumColumn(sales, "Profit") - sumColumn(expenses, "Amount"),
                endingInventory: sumColumn(lots, "Ending value"),
            });
        },
    );
    return fc.assert(property, { seed: 1099, numRuns: 40 });
});
