import { getInstant, getLocalDay, getLocalTime, getMonthRange } from "./dates";

const PACIFIC = "America/Los_Angeles";

/** Formatters are cached by zone, so a test that calls this needs a zone of its own. */
function overrideFormatterOptions(convertOptions) {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, "DateTimeFormat").mockImplementation(
        (locale, options) =>
            new DateTimeFormat(locale, convertOptions(options)),
    );
}

afterEach(() => jest.restoreAllMocks());

test("9 pm Pacific on December 31 belongs to that day", () => {
    expect(getLocalDay("2027-01-01T05:00:00Z", PACIFIC)).toBe("2026-12-31");
});

test("local midnight is 00:00", () => {
    expect(getLocalTime("2027-01-01T08:00:00Z", PACIFIC)).toBe("00:00");
});

test.each([
    ["2026-03-08", "01:00", PACIFIC, "2026-03-08T09:00:00Z"],
    ["2026-03-08", "06:00", PACIFIC, "2026-03-08T13:00:00Z"],
    ["2026-06-01", "00:00", "Asia/Kolkata", "2026-05-31T18:30:00Z"],
])("getInstant(%s, %s, %s) is %s", (day, time, timeZone, expected) => {
    expect(getInstant(day, time, timeZone)).toBe(expected);
});

test("a month's range follows a daylight-saving change", () => {
    expect(getMonthRange("2026-11", PACIFIC)).toEqual({
        start: "2026-11-01T07:00:00Z",
        end: "2026-12-01T08:00:00Z",
    });
});

test("a day starts at midnight where Intl formats that as hour 24", () => {
    overrideFormatterOptions(options => ({ ...options, hourCycle: "h24" }));

    expect(getInstant("2026-12-01", "00:00", "America/Chicago")).toBe(
        "2026-12-01T06:00:00Z",
    );
});

test.each([
    ["Europe/Kyiv", "15:00"],
    ["America/Ciudad_Juarez", "06:00"],
])("a phone that lacks %s uses an equivalent zone", (timeZone, expected) => {
    overrideFormatterOptions(options =>
        options.timeZone === timeZone ? { timeZone: "Unknown/Zone" } : options,
    );

    expect(getLocalTime("2026-07-01T12:00:00Z", timeZone)).toBe(expected);
});
