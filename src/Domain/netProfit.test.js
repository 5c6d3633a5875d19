import { calculateChangePercent } from "./netProfit";

test.each([
    [100_00, 119_00, 19],
    [100_00, -50_00, -150],
    [0, 5_00, null],
    [-10_00, 5_00, null],
])(
    "the change from %i to %i cents is %p percent",
    (previousProfit, profit, expectedPercent) => {
        expect(calculateChangePercent(previousProfit, profit)).toBe(
            expectedPercent,
        );
    },
);
