import { getInstant, getLocalDay, getLocalTime, getMonthRange } from "./dates";

const PACIFIC = "America/Los_Angeles";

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
