// `calendar` is { today, timeZone }, as useCalendar returns it.
import dayjs from "dayjs";
import { countDays, getLocalDay, getLocalTime } from "./dates";

const RELATIVE_DAY_NAMES = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Nov 16", or "Nov 16, 2025" outside the current year. */
export function formatDay(day, { today }) {
    const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
    return dayjs(day).format(isCurrentYear ? "MMM D" : "MMM D, YYYY");
}

/** formatDay for the team's day of `instant`. */
export function formatInstantDay(instant, calendar) {
    return formatDay(getLocalDay(instant, calendar.timeZone), calendar);
}

/** "Today", "Yesterday", "Tomorrow" or "Nov 16". */
export function formatRelativeDay(day, calendar) {
    return (
        RELATIVE_DAY_NAMES[countDays(calendar.today, day)] ??
        formatDay(day, calendar)
    );
}

/** "Today, Nov 19" or "Monday, Nov 16". */
export function formatDayHeading(day, calendar) {
    const dayName =
        RELATIVE_DAY_NAMES[countDays(calendar.today, day)] ??
        dayjs(day).format("dddd");
    return `${dayName}, ${formatDay(day, calendar)}`;
}

/** "9:41 AM" */
export function formatTime(instant, { timeZone }) {
    return dayjs(`2000-01-01T${getLocalTime(instant, timeZone)}`).format(
        "h:mm A",
    );
}

/** "9:41 AM" today, otherwise "Nov 16". */
export function formatTimeOrDay(instant, calendar) {
    const day = getLocalDay(instant, calendar.timeZone);
    return day === calendar.today
        ? formatTime(instant, calendar)
        : formatDay(day, calendar);
}

/** "just now", "12 min ago", "3 h ago" or "Nov 16". */
export function formatElapsedTime(instant, calendar) {
    const minuteCount = dayjs().diff(instant, "minute");
    if (minuteCount < 1) {
        return "just now";
    }
    if (minuteCount < 60) {
        return `${minuteCount} min ago`;
    }
    if (minuteCount < 24 * 60) {
        return `${Math.floor(minuteCount / 60)} h ago`;
    }
    return formatInstantDay(instant, calendar);
}
