import { openTestDatabase } from "../../test/database";
import { buildAdjustment, buildLot } from "../../test/factories/inventory";
import { buildRefund, buildSale } from "../../test/factories/sales";
import { sumBy } from "../Domain/sums";
import { getYearProfit } from "./netProfit";
import { listProductProfits } from "./productProfits";
import { PAGE_SIZE } from "./rows";

const PRODUCT_COUNT = PAGE_SIZE + 10;

/** Every term of the profit varies, some profits are equal, and the last product is only written off. */
function openWithProducts() {
    const inventoryItems = Array.from({ length: PRODUCT_COUNT }, (_, index) =>
        buildLot({
            id: `lot-${index}`,
            title: `Item ${index}`,
            unitCost: 500 * (index % 4),
        }),
    );
    return openTestDatabase({
        inventoryItems,
        sales: inventoryItems.slice(0, -1).map((lot, index) =>
            buildSale({
                id: `sale-${index}`,
                inventoryItemId: lot.id,
                quantity: 1 + (index % 2),
                price: 1000 * (index % 7),
                fees: 500 * (index % 3),
                shippingCost: 500 * (index % 5),
            }),
        ),
        refunds: [buildRefund()],
        inventoryAdjustments: [
            buildAdjustment({
                inventoryItemId: inventoryItems.at(-1).id,
                kind: "write_off",
            }),
        ],
    });
}

async function listBothPages(database, sortOrder) {
    const options = { year: "2026", sortOrder };
    const firstPage = await listProductProfits(database, options);
    return [
        ...firstPage,
        ...(await listProductProfits(database, options, firstPage.at(-1))),
    ];
}

test.each([
    ["mostProfit", row => -row.profit],
    ["leastProfit", row => row.profit],
    ["mostSold", row => -row.soldQuantity],
])(
    "%s pages every product in the order of the displayed figure",
    async (sortOrder, getRank) => {
        const rows = await listBothPages(await openWithProducts(), sortOrder);

        expect(new Set(rows.map(row => row.product.title)).size).toBe(
            PRODUCT_COUNT,
        );
        expect(rows.map(getRank)).toEqual(
            rows.map(getRank).sort((first, second) => first - second),
        );
    },
);

test("the items add up to the year’s profit before expenses", async () => {
    const database = await openWithProducts();

    const rows = await listBothPages(database);

    expect(sumBy(rows, row => row.profit)).toBe(
        (await getYearProfit(database, "2026")).profit,
    );
});
