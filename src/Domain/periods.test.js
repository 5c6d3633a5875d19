import {
    formatPeriod,
    getElapsedRange,
    getPeriodRange,
    sortPeriods,
} from "./periods";

const TODAY = "2026-11-19";

test.each([
    ["2026", "2026-01-01", "2026-12-31"],
    ["2026-02", "2026-02-01", "2026-02-28"],
    ["2028-02", "2028-02-01", "2028-02-29"],
])("the period %s runs from %s to %s", (period, startDay, endDay) => {
    expect(getPeriodRange(period)).toEqual({ startDay, endDay });
});

test.each([
    ["2026", TODAY],
    ["2026-11", TODAY],
    ["2025", "2025-12-31"],
])("the elapsed range of %s ends on %s", (period, endDay) => {
    expect(getElapsedRange(period, TODAY).endDay).toBe(endDay);
});

test.each([
    ["2026", "2026"],
    ["2026-03", "March"],
    ["2025-03", "Mar 2025"],
])("the period %s is named %s", (period, expectedName) => {
    expect(formatPeriod(period, TODAY)).toBe(expectedName);
});

test("periods sort newest first, with each year before its months", () => {
    expect(sortPeriods(["2025-12", "2026-01", "2025", "2026"])).toEqual([
        "2026",
        "2026-01",
        "2025",
        "2025-12",
    ]);
});
