import { openTestDatabase, seedRows } from "../../test/database";
import { buildAdjustment, buildLot } from "../../test/factories/inventory";
import { buildSale } from "../../test/factories/sales";
import { getTitleKey } from "../Domain/products";
import { listAvailablePortions } from "./lots";
import { mergeProducts, separateTitle } from "./productMerges";
import { getInventoryTotals, searchProducts } from "./products";
import { PAGE_SIZE } from "./rows";

const NIKE_LOT = buildLot({
    id: "nike",
    title: "Kobe 6 Protro",
    variant: "10",
});
const STORE_LOT = buildLot({
    id: "store",
    title: "Nike Kobe VI",
    variant: "10",
    purchasedOn: "2026-11-17",
});
const OUTLET_LOT = buildLot({
    id: "outlet",
    title: "Zoom Kobe Six",
    variant: "10",
});

function mergeLots(database, sourceLot, targetLot) {
    return database.runTransaction(transaction =>
        mergeProducts(transaction, {
            sourceKey: getTitleKey(sourceLot),
            targetKey: getTitleKey(targetLot),
        }),
    );
}

async function listTitles(database, criteria = {}) {
    const products = await searchProducts(database, criteria, null);
    return products.map(product => product.title).sort();
}

test("lots of one title form one product with its remaining units and cost", async () => {
    const database = await openTestDatabase({
        inventoryItems: [
            buildLot(),
            buildLot({
                id: "lot-2",
                title: "PRISMATIC EVOLUTIONS - ETB",
                unitCost: 1200,
            }),
            buildLot({ id: "lot-3", status: "incoming" }),
        ],
        sales: [buildSale()],
    });

    expect(await searchProducts(database, {}, null)).toMatchObject([
        {
            rowCount: 3,
            inStockQuantity: 3,
            incomingQuantity: 2,
            soldQuantity: 1,
            inStockCost: 3400,
        },
    ]);
});

test.each([
    ["inStock", ["Stocked", "Uncosted"]],
    ["incoming", ["Incoming"]],
    ["sold", ["Sold"]],
    ["returned", ["Returned"]],
    ["needsCost", ["Uncosted"]],
])("the %s filter lists and counts %j", async (filter, expectedTitles) => {
    const database = await openTestDatabase({
        inventoryItems: [
            buildLot({ id: "stocked", title: "Stocked" }),
            buildLot({ id: "uncosted", title: "Uncosted", unitCost: null }),
            buildLot({ id: "incoming", title: "Incoming", status: "incoming" }),
            buildLot({ id: "sold", title: "Sold" }),
            buildLot({ id: "returned", title: "Returned" }),
        ],
        sales: [buildSale({ inventoryItemId: "sold", quantity: 2 })],
        inventoryAdjustments: [
            buildAdjustment({ inventoryItemId: "returned", quantity: 2 }),
        ],
    });

    const { productCounts } = await getInventoryTotals(database);

    expect(await listTitles(database, { filter })).toEqual(expectedTitles);
    expect(productCounts[filter]).toBe(expectedTitles.length);
});

test.each([
    ["protro KOBE", 1],
    ["kobe size 10", 1],
    ["nike vi", 1],
    ["0012345678905", 1],
    ["kobe 11", 0],
    ["'; DROP TABLE products", 0],
])("searching for %j finds %i products", async (searchText, expectedCount) => {
    const database = await openTestDatabase({
        inventoryItems: [
            buildLot(),
            NIKE_LOT,
            { ...STORE_LOT, barcode: "012345678905" },
        ],
    });
    await mergeLots(database, STORE_LOT, NIKE_LOT);

    expect(await listTitles(database, { searchText })).toHaveLength(
        expectedCount,
    );
});

test("pages return each product once", async () => {
    const inventoryItems = Array.from(
        { length: PAGE_SIZE + 5 },
        (value, index) =>
            buildLot({ id: `lot-${index}`, title: `Item ${index}` }),
    );
    const database = await openTestDatabase({ inventoryItems });

    const firstPage = await searchProducts(database, {}, null);
    const secondPage = await searchProducts(database, {}, firstPage.at(-1));

    expect(
        [...firstPage, ...secondPage].map(({ title }) => title).sort(),
    ).toEqual(inventoryItems.map(({ title }) => title).sort());
});

test("a later lot follows its title's merge", async () => {
    const database = await openTestDatabase({
        inventoryItems: [NIKE_LOT, STORE_LOT],
    });
    await mergeLots(database, STORE_LOT, NIKE_LOT);

    await seedRows(database, {
        inventoryItems: [{ ...STORE_LOT, id: "later" }],
    });

    expect(await searchProducts(database, {}, null)).toMatchObject([
        { title: "Kobe 6 Protro", inStockQuantity: 6 },
    ]);
});

test("separating a title keeps the titles that were merged through it", async () => {
    const database = await openTestDatabase({
        inventoryItems: [NIKE_LOT, STORE_LOT, OUTLET_LOT],
    });
    await mergeLots(database, OUTLET_LOT, STORE_LOT);
    await mergeLots(database, STORE_LOT, NIKE_LOT);

    await database.runTransaction(transaction =>
        separateTitle(transaction, {
            productKey: getTitleKey(NIKE_LOT),
            titleKey: getTitleKey(STORE_LOT),
        }),
    );

    expect(await listTitles(database)).toEqual([
        "Kobe 6 Protro",
        "Nike Kobe VI",
    ]);
});

test("units sell from the oldest in-stock lots, then from incoming ones", async () => {
    const database = await openTestDatabase({
        inventoryItems: [
            buildLot({
                id: "incoming",
                status: "incoming",
                purchasedOn: "2026-01-01",
            }),
            buildLot({ id: "newer", purchasedOn: "2026-03-01" }),
            buildLot({ id: "older", purchasedOn: "2026-02-01" }),
        ],
    });

    const portions = await listAvailablePortions(
        database,
        getTitleKey(buildLot()),
    );

    expect(portions.map(portion => portion.inventoryItemId)).toEqual([
        "older",
        "newer",
        "incoming",
    ]);
});
