import { getDefaultTaxYear } from "./taxSummary";

test.each([
    ["2027-04-30", ["2027", "2026"], "2026"],
    ["2027-05-01", ["2027", "2026"], "2027"],
    ["2027-01-09", ["2027"], "2027"],
])(
    "on %s with the years %j, Taxes opens %s",
    (today, activeYears, expectedYear) => {
        expect(getDefaultTaxYear(activeYears, today)).toBe(expectedYear);
    },
);
