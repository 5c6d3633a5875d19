import fc from "fast-check";
import {
    calculateBreakEvenPrice,
    DEFAULT_FEE_RULES,
    estimateFees,
    findFeeRule,
    prorateFees,
} from "./fees";

test.each([
    ["eBay", 1400],
    ["StockX", 1200],
    ["GOAT", 1450],
    ["Whatnot", 1120],
    ["Mercari", 1000],
    ["TCGplayer", 1355],
])(
    "the %s estimate for a price of 100 is %i cents",
    (platform, expectedFees) => {
        expect(
            estimateFees(findFeeRule(DEFAULT_FEE_RULES, platform), 10000),
        ).toBe(expectedFees);
    },
);

test("the payout at the break-even price covers the cost to within a cent", () => {
    fc.assert(
        fc.property(
            fc.constantFrom(...DEFAULT_FEE_RULES),
            fc.nat(10_000_000),
            (rule, cost) => {
                const price = calculateBreakEvenPrice(rule, cost);

                expect([0, 1]).toContain(
                    price - estimateFees(rule, price) - cost,
                );
            },
        ),
    );
});

test.each([
    [1500, 200],
    [3000, 400],
    [9000, 400],
])("a refund of %i cents returns %i of 400 in fees", (amount, expectedFees) => {
    expect(prorateFees({ amount: 3000, fees: 400 }, amount)).toBe(expectedFees);
});
