import { buildOrder, buildOrderItem } from "../../test/factories/orders";
import { listCostLines } from "./orders";

test("the cost lines lead to the total, then say what it includes and how it was paid", () => {
    const order = buildOrder({
        items: [buildOrderItem({ canceledQuantity: 1 })],
        discount: 6_00,
        shipping: 6_00,
        giftCard: 25_00,
    });

    expect(
        listCostLines(order).map(({ label, cents }) => [label, cents]),
    ).toEqual([
        ["2 items", 119_98],
        ["Discount", -6_00],
        ["Tax", 10_65],
        ["Shipping", 6_00],
        ["Total", 130_63],
        ["Includes 1 canceled item", 59_99],
        ["Paid by gift card", 25_00],
    ]);
});

test("a discount that the prices already include is not subtracted again", () => {
    const order = buildOrder({ items: [buildOrderItem()], discount: 6_00 });

    expect(listCostLines(order).map(line => line.label)).toEqual([
        "2 items",
        "Tax",
        "Total",
        "You saved",
    ]);
});

test("the part of the total that no line explains gets its own line", () => {
    const order = buildOrder({ items: [buildOrderItem()], total: 140_63 });

    expect(listCostLines(order)).toContainEqual({
        label: "Not itemized",
        cents: 10_00,
    });
});
