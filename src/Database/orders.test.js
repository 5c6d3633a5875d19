import packageJson from "../../package.json";
import { openTestDatabase, seedRows } from "../../test/database";
import {
    buildOrder,
    buildOrderItem,
    buildOrderRows,
} from "../../test/factories/orders";
import { deleteOrder } from "./orderEdits";
import {
    countMonthOrders,
    countNewCancellations,
    countOrdersByStatus,
    listNewCancellations,
    listOrderIds,
    listOrderMonths,
    listOrdersByDay,
} from "./orders";
import { PAGE_SIZE } from "./rows";

const TIME_ZONE = "America/New_York";

const SEARCHED_ORDERS = buildOrderRows([
    { id: "target" },
    {
        id: "bestBuy",
        retailer: "Best Buy",
        orderNumber: "BBY01-807126205",
        shipToText: "9 O’Neil Court, Dublin",
        status: "shipped",
        total: 1079_99,
        items: [
            { title: "GeForce RTX 5080", unitPrice: 999_99 },
            { title: 'Monitor 27" 100%', sku: "LG-GX7", unitPrice: 0 },
        ],
    },
    {
        id: "center",
        retailer: "Pokémon Center",
        orderNumber: "P0031",
        shipToText: "",
        total: 1300_00,
        items: [
            {
                title: "Charizard ex UPC",
                variant: "Größe 10.5",
                unitPrice: 650_00,
            },
        ],
    },
]);

async function searchOrders(database, searchText) {
    return (await listOrderIds(database, { searchText })).sort();
}

describe("search", () => {
    test("the phone's SQLite is built with FTS5", () => {
        expect(packageJson["op-sqlite"].fts5).toBe(true);
    });

    test.each([
        ["8827", ["target"]],
        ["#102003418827", ["target"]],
        ["1020\u200c03418827", ["target"]],
        ["01-8071", ["bestBuy"]],
        ["bby01807", ["bestBuy"]],
        ["PRISM", ["target"]],
        ["pokemon", ["center"]],
        ["Chárizard", ["center"]],
        ["alder row,  columbus", ["target"]],
        ["o'neil", ["bestBuy"]],
        ["gx7", ["bestBuy"]],
        ["10.5", ["center"]],
        ["monitor best geforce", ["bestBuy"]],
        ["target geforce", []],
        ["ex", ["center"]],
        ["upc EX", ["center"]],
        ["130.63", ["target"]],
        ["130,63", ["target"]],
        ["130.6", ["target"]],
        ["130.64", []],
        ["$130", ["target"]],
        ["$ 130", ["target"]],
        ["1,079.99", ["bestBuy"]],
        ["$1,079", ["bestBuy"]],
        ["59.99", ["target"]],
        ["target $1,079", []],
        ["%", ["bestBuy"]],
        ["_", []],
        ['a"b OR NEAR(*', []],
        ["  $ ", ["bestBuy", "center", "target"]],
    ])("%j finds %j", async (searchText, expectedIds) => {
        const database = await openTestDatabase(SEARCHED_ORDERS);

        expect(await searchOrders(database, searchText)).toEqual(expectedIds);
    });

    test("an item that arrived before its order is found", async () => {
        const database = await openTestDatabase({
            orderItems: [buildOrderItem()],
        });

        await seedRows(database, { orders: [buildOrder()] });

        expect(await searchOrders(database, "prismatic")).toEqual(["order-1"]);
    });

    test("a renamed item is found only by its new title", async () => {
        const database = await openTestDatabase({
            orders: [buildOrder()],
            orderItems: [buildOrderItem()],
        });

        await seedRows(database, {
            orderItems: [buildOrderItem({ title: "Switch 2" })],
        });

        expect(await searchOrders(database, "prismatic")).toEqual([]);
        expect(await searchOrders(database, "switch")).toEqual(["order-1"]);
    });

    test("an order that reuses a deleted order's row does not inherit its text", async () => {
        const database = await openTestDatabase({ orders: [buildOrder()] });

        await database.runTransaction(transaction =>
            deleteOrder(transaction, "order-1"),
        );
        await seedRows(database, {
            orders: [buildOrder({ id: "order-2", retailer: "Nike" })],
        });

        expect(await searchOrders(database, "target")).toEqual([]);
    });

    test("the status counts follow the search", async () => {
        const database = await openTestDatabase(SEARCHED_ORDERS);

        expect(
            await countOrdersByStatus(database, { searchText: "rtx" }),
        ).toEqual({
            all: 1,
            confirmed: 0,
            shipped: 1,
            delivered: 0,
            canceled: 0,
        });
    });
});

test("a day that spans two pages has its whole count on both", async () => {
    const sameDayOrders = Array(PAGE_SIZE + 2).fill({});
    const database = await openTestDatabase(
        buildOrderRows([
            ...sameDayOrders,
            { orderedAt: "2026-11-16T04:59:00Z" },
        ]),
    );
    const options = { filter: {}, timeZone: TIME_ZONE };

    const firstPage = await listOrdersByDay(database, options);
    const secondPage = await listOrdersByDay(database, {
        ...options,
        lastRow: firstPage[PAGE_SIZE - 1],
    });

    const sharedDay = { day: "2026-11-16", dayOrderCount: PAGE_SIZE + 2 };
    expect([firstPage[0], ...secondPage]).toMatchObject([
        sharedDay,
        sharedDay,
        sharedDay,
        { day: "2026-11-15", dayOrderCount: 1 },
    ]);
});

test("months are the team's, and only those with orders are listed", async () => {
    const database = await openTestDatabase(
        buildOrderRows([
            { orderedAt: "2026-12-01T04:59:00Z" },
            {},
            { orderedAt: "2026-08-10T12:00:00Z" },
        ]),
    );

    expect(await countMonthOrders(database, "2026-11", TIME_ZONE)).toBe(2);
    expect(await listOrderMonths(database, TIME_ZONE)).toEqual([
        { month: "2026-11", orderCount: 2 },
        { month: "2026-08", orderCount: 1 },
    ]);
});

test("new cancellations list the latest first", async () => {
    const database = await openTestDatabase(
        buildOrderRows([
            { hasNewCancellation: true, canceledAt: "2026-11-18T10:00:00Z" },
            { hasNewCancellation: true, canceledAt: "2026-11-17T10:00:00Z" },
            { canceledAt: "2026-11-19T10:00:00Z" },
        ]),
    );

    expect(await countNewCancellations(database)).toBe(2);
    expect(await listNewCancellations(database, 1)).toMatchObject([
        { id: "order-1", title: "Prismatic Evolutions ETB", unitCount: 2 },
    ]);
});

test.each([
    ["item-1", "item-2"],
    ["item-2", "item-1"],
])(
    "items with one lineIndex give the same title when %s arrives first",
    async (...ids) => {
        const items = ids.map(id => ({ id, title: id, lineIndex: 0 }));
        const database = await openTestDatabase(buildOrderRows([{ items }]));

        const [order] = await listOrdersByDay(database, {
            filter: {},
            timeZone: TIME_ZONE,
        });

        expect(order.title).toBe("item-1");
    },
);
