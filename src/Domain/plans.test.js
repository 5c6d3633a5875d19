import {
    findPlanWithSeats,
    formatPlan,
    getCurrentPlan,
    getNextPlan,
    getYearlySavingsPercent,
} from "./plans";

test.each([
    [null, "pro"],
    ["2100-01-01T00:00:00Z", "pro"],
    ["2020-01-01T00:00:00Z", "free"],
])(
    "with planExpiresAt=%s the current plan is %s",
    (planExpiresAt, expected) => {
        expect(getCurrentPlan({ plan: "pro", planExpiresAt })).toBe(expected);
    },
);

test.each([
    ["pro", "Pro, yearly"],
    ["free", "Free"],
])("plan=%s is formatted as %s", (plan, expected) => {
    expect(formatPlan({ plan, planPeriod: "year" })).toBe(expected);
});

test.each([
    ["free", "basic"],
    ["pro", "business"],
    ["business", "business"],
])("the plan after %s is %s", (plan, expected) => {
    expect(getNextPlan(plan)).toBe(expected);
});

test.each([
    [2, "pro"],
    [4, "business"],
    [11, undefined],
])("the smallest plan with %i seats is %s", (seatCount, expected) => {
    expect(findPlanWithSeats(seatCount)).toBe(expected);
});

test("yearly savings compare with twelve monthly payments", () => {
    const products = [
        { plan: "pro", period: "month", price: 2499 },
        { plan: "pro", period: "year", price: 24999 },
    ];

    expect(getYearlySavingsPercent(products, "pro")).toBe(17);
});
