import { buildOrder, buildOrderItem } from "../../test/factories/orders";
import { calculateSpend, formatStickRate, groupByAccount } from "./drops";

/** The first of `items` is the drop's product. */
function buildDropOrder({ items = [{}], ...fields }) {
    const orderItems = items.map(buildOrderItem);
    return buildOrder({
        ...fields,
        items: orderItems,
        dropItems: [orderItems[0]],
    });
}

test.each([
    [12, 3, "75%"],
    [2, 0, "100%"],
    [2, 2, "0%"],
    [300, 1, "99%"],
    [300, 299, "1%"],
    [0, 0, "–"],
])(
    "%i placed and %i canceled stick at %s",
    (placedCount, canceledCount, expectedText) => {
        expect(formatStickRate({ placedCount, canceledCount })).toBe(
            expectedText,
        );
    },
);

test("spend is the product's share of the total, without canceled units", () => {
    const order = buildDropOrder({
        total: 110_00,
        items: [
            { quantity: 3, canceledQuantity: 1, unitPrice: 20_00 },
            { quantity: 1, unitPrice: 40_00 },
        ],
    });

    expect(calculateSpend([order], "USD")).toEqual({
        cents: 44_00,
        unitCount: 2,
        unknownOrderCount: 0,
    });
});

test.each([
    { total: null },
    { currency: "EUR" },
    { items: [{}, { unitPrice: null }] },
])(
    "an order with %j is reported instead of being added to the spend",
    fields => {
        expect(
            calculateSpend([{}, fields].map(buildDropOrder), "USD"),
        ).toMatchObject({ cents: 130_63, unknownOrderCount: 1 });
    },
);

test("aliases are separate accounts, whatever their case, the busiest first", () => {
    const orders = ["a+1@example.com", "a@example.com", "A@Example.com"].map(
        accountEmail => ({ accountEmail }),
    );

    expect(groupByAccount(orders).map(group => group.key)).toEqual([
        "a@example.com",
        "a+1@example.com",
    ]);
});
