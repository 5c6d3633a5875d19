import fc from "fast-check";
import { openTestDatabase, seedRows } from "../../test/database";
import { buildOrderRows } from "../../test/factories/orders";
import { formatInstant } from "../Domain/dates";
import { getTitleKey } from "../Domain/products";
import { getDrop, getDropTotals, listDrops } from "./drops";
import { PAGE_SIZE, removeRows } from "./rows";
import { getTable } from "./tables";

const BUNDLE = { title: "151 Booster Bundle" };

function describeOrder(hour, fields) {
    return { orderedAt: formatInstant(Date.UTC(2026, 0, 1, hour)), ...fields };
}

function openDatabaseWithOrders(...descriptions) {
    return openTestDatabase(buildOrderRows(descriptions));
}

function deleteRows(database, entity, ids) {
    return database.runTransaction(transaction =>
        removeRows(transaction, getTable(entity), ids),
    );
}

async function listPlacedCounts(database) {
    return (await listDrops(database, null)).map(drop => drop.placedCount);
}

test("orders within a day of the next form one drop, and a longer gap starts another", async () => {
    const database = await openDatabaseWithOrders(
        ...[0, 24, 48, 73, 74].map(hour => describeOrder(hour)),
    );

    expect(await listPlacedCounts(database)).toEqual([2, 3]);
});

test.each([
    ["another retailer", { retailer: "Walmart" }],
    ["another product", { items: [BUNDLE] }],
    ["a personal order", { isPersonal: true }],
])("%s does not complete a drop", async (name, fields) => {
    const database = await openDatabaseWithOrders(
        describeOrder(0),
        describeOrder(1, fields),
    );

    expect(await listPlacedCounts(database)).toEqual([]);
});

test("the case of a retailer or a title does not split a drop", async () => {
    const database = await openDatabaseWithOrders(
        describeOrder(0),
        describeOrder(1, {
            retailer: "target",
            items: [{ title: "PRISMATIC EVOLUTIONS ETB" }],
        }),
    );

    expect(await listPlacedCounts(database)).toEqual([2]);
});

test("an order counts as canceled in the drop whose product it lost", async () => {
    const database = await openDatabaseWithOrders(
        describeOrder(0, { items: [{ canceledQuantity: 1 }] }),
        describeOrder(1, {
            status: "shipped",
            items: [{ canceledQuantity: 2 }, BUNDLE],
        }),
    );

    const [{ id, canceledCount }] = await listDrops(database, null);
    const { orders } = await getDrop(database, id);

    expect(canceledCount).toBe(1);
    expect(orders).toMatchObject([
        { status: "confirmed" },
        { status: "canceled", dropItems: [{ id: "order-2-item-1" }] },
    ]);
});

test("an order in two drops counts once in the totals", async () => {
    const items = [{}, BUNDLE];
    const database = await openDatabaseWithOrders(
        describeOrder(0, { items }),
        describeOrder(1, { items, status: "canceled" }),
    );

    expect(await listPlacedCounts(database)).toEqual([2, 2]);
    expect(await getDropTotals(database)).toEqual({
        placedCount: 2,
        canceledCount: 1,
    });
});

test("drops follow a product merge and its removal", async () => {
    const database = await openDatabaseWithOrders(
        describeOrder(0, { items: [BUNDLE] }),
        describeOrder(1, { items: [{ title: "151 Bundle" }] }),
    );
    const merge = {
        id: "merge-1",
        sourceKey: getTitleKey({ title: "151 Bundle" }),
        targetKey: getTitleKey(BUNDLE),
    };

    await seedRows(database, { productMerges: [merge] });
    expect(await listPlacedCounts(database)).toEqual([2]);

    await deleteRows(database, "productMerges", [merge.id]);
    expect(await listPlacedCounts(database)).toEqual([]);
});

test("the second page continues after the first", async () => {
    const hours = Array.from(
        { length: PAGE_SIZE + 1 },
        (value, index) => 48 * index,
    );
    const database = await openDatabaseWithOrders(
        ...[...hours, ...hours].map(hour => describeOrder(hour)),
    );

    const firstPage = await listDrops(database, null);

    expect(await listDrops(database, firstPage[PAGE_SIZE - 1])).toMatchObject([
        { startedAt: "2026-01-01T00:00:00Z" },
    ]);
});

test("any sequence of edits and deletions gives the drops of a fresh database", async () => {
    const orderArbitrary = fc.record({
        orderedAt: fc.nat(20).map(index => describeOrder(12 * index).orderedAt),
        status: fc.constantFrom("confirmed", "canceled"),
        isPersonal: fc.nat(5).map(number => number === 5),
        items: fc.array(fc.record({ title: fc.constantFrom("A", "B", "C") }), {
            minLength: 2,
            maxLength: 2,
        }),
    });
    const editArbitrary = fc.tuple(fc.nat(9), fc.option(orderArbitrary));
    const readDrops = async database => [
        await listDrops(database, null),
        await getDropTotals(database),
    ];

    const property = fc.asyncProperty(
        fc.array(editArbitrary, { minLength: 25 }),
        async edits => {
            const database = await openTestDatabase();
            const ordersById = new Map();
            for (const [index, fields] of edits) {
                const id = `order-${index}`;
                if (fields) {
                    ordersById.set(id, { id, ...fields });
                    await seedRows(
                        database,
                        buildOrderRows([ordersById.get(id)]),
                    );
                } else {
                    ordersById.delete(id);
                    await deleteRows(database, "orders", [id]);
                }
            }
            const freshDatabase = await openDatabaseWithOrders(
                ...ordersById.values(),
            );
            expect(await readDrops(database)).toEqual(
                await readDrops(freshDatabase),
            );
        },
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
});
