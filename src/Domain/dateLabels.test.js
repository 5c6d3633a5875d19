import {
    formatDayHeading,
    formatRelativeDay,
    formatTimeOrDay,
} from "./dateLabels";

const calendar = { today: "2026-11-19", timeZone: "America/New_York" };

test.each([
    ["2026-11-18", "Yesterday"],
    ["2026-11-20", "Tomorrow"],
    ["2026-11-16", "Nov 16"],
    ["2025-11-19", "Nov 19, 2025"],
])("formatRelativeDay labels %s as %s", (day, expected) => {
    expect(formatRelativeDay(day, calendar)).toBe(expected);
});

test.each([
    ["2026-11-19", "Today, Nov 19"],
    ["2026-11-16", "Monday, Nov 16"],
])("formatDayHeading labels %s as %s", (day, expected) => {
    expect(formatDayHeading(day, calendar)).toBe(expected);
});

test.each([
    ["2026-11-19T14:41:00Z", "9:41 AM"],
    ["2026-11-19T04:00:00Z", "Nov 18"],
])("formatTimeOrDay labels %s as %s", (instant, expected) => {
    expect(formatTimeOrDay(instant, calendar)).toBe(expected);
});
