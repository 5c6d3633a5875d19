import {
    formatDecimal,
    formatMoney,
    parseDecimal,
    parseTypedAmount,
} from "./money";

test.each([
    ["30", 3000],
    ["30.", 3000],
    ["30.5", 3050],
    [".5", 50],
    ["12,50", 1250],
    ["1,200", 120000],
    ["$1,200.00", 120000],
    [" US$ 1,079.99 ", 107999],
    ["1.200,50 €", 120050],
    ["1\u202f200,50", 120050],
    ["30 usd", 3000],
])("parseTypedAmount reads %j as %d cents", (text, cents) => {
    expect(parseTypedAmount(text)).toEqual({ cents });
});

test.each([
    ["", "Enter an amount"],
    ["abc", "Enter an amount"],
    ["1,2,3", "Enter an amount"],
    ["12 50", "Enter an amount"],
    ["0,125", "Enter an amount"],
    ["1e3", "Enter an amount"],
    ["-5", "0 or more"],
    ["$-5", "0 or more"],
    ["1.200", "two decimals"],
    ["10000000000", "too large"],
])("parseTypedAmount refuses %j with %j", (text, reason) => {
    expect(parseTypedAmount(text).error).toContain(reason);
});

test.each(["0.07", "1.15", "130.63", "9999999999.99"])(
    "the decimal %s survives conversion to cents",
    decimal => {
        expect(formatDecimal(parseDecimal(decimal))).toBe(decimal);
    },
);

test.each([
    [107999, "+$1,079.99"],
    [0, "$0.00"],
    [-3798, "−$37.98"],
])("formatMoney signs %d cents as %s", (cents, expected) => {
    expect(formatMoney(cents, "USD", { isSigned: true })).toBe(expected);
});
