import { buildAxis, formatAxisAmount } from "./chartAxis";

test.each([
    [[2_249_90, -486_00], 1_000_00, 3, 1],
    [[5_00], 2_00, 3, 0],
    [[-6_00], 2_00, 1, 3],
    [[0, 0], 1_00, 1, 0],
])(
    "the axis of %j has steps of %i cents",
    (amounts, stepCents, positiveSectionCount, negativeSectionCount) => {
        expect(buildAxis(amounts)).toEqual({
            stepCents,
            positiveSectionCount,
            negativeSectionCount,
        });
    },
);

test.each([
    [0, "USD", "$0"],
    [-500_00, "USD", "−$500"],
    [1_500_00, "EUR", "€1.5k"],
    [2_000_000_00, "JPY", "¥2M"],
])("%i cents in %s are labeled %s", (cents, currency, expectedLabel) => {
    expect(formatAxisAmount(cents, currency)).toBe(expectedLabel);
});
