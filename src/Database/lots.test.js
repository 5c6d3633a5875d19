import { openTestDatabase } from "../../test/database";
import { buildLot } from "../../test/factories/inventory";
import { buildOrderItem } from "../../test/factories/orders";
import { buildSale } from "../../test/factories/sales";
import { getTitleKey } from "../Domain/products";
import {
    addOrderItemLot,
    countOrdersWithUsedLots,
    listOrderLots,
    listProductLots,
} from "./lots";
import { PAGE_SIZE } from "./rows";

const ITEM = buildOrderItem({
    id: "item-1",
    orderId: "order-1",
    quantity: 3,
    canceledQuantity: 1,
});

test("adding an order item twice makes one lot of its remaining units", async () => {
    const database = await openTestDatabase({ orderItems: [ITEM] });
    const fields = {
        item: ITEM,
        purchasedOn: "2026-11-16",
        status: "incoming",
    };

    await database.runTransaction(transaction =>
        addOrderItemLot(transaction, fields),
    );
    await database.runTransaction(transaction =>
        addOrderItemLot(transaction, fields),
    );

    expect(await listOrderLots(database, "order-1")).toMatchObject([
        { quantity: 2, unitCost: null },
    ]);
});

test.each([
    [[], 0],
    [[buildSale()], 1],
])(
    "an order counts as used only with a sale (%#)",
    async (sales, expectedCount) => {
        const database = await openTestDatabase({
            orderItems: [ITEM],
            inventoryItems: [buildLot({ orderItemId: ITEM.id })],
            sales,
        });

        expect(await countOrdersWithUsedLots(database, ["order-1"])).toBe(
            expectedCount,
        );
    },
);

test("pages return each lot of a product once", async () => {
    const inventoryItems = Array.from(
        { length: PAGE_SIZE + 5 },
        (value, index) => buildLot({ id: `lot-${index}` }),
    );
    const database = await openTestDatabase({ inventoryItems });
    const productKey = getTitleKey(buildLot());

    const firstPage = await listProductLots(database, productKey, null);
    const secondPage = await listProductLots(
        database,
        productKey,
        firstPage.at(-1),
    );

    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
        inventoryItems.map(({ id }) => id).sort(),
    );
});
