// A period is a year, "2026", or a month, "2026-11". A range is { startDay, endDay }, both inclusive.
import dayjs from "dayjs";
import { addDays, addMonths, getInstant } from "./dates";

export function getYear(day) {
    return day.slice(0, 4);
}

export function isYear(period) {
    return period === getYear(period);
}

export function getPeriodRange(period) {
    return isYear(period)
        ? { startDay: `${period}-01-01`, endDay: `${period}-12-31` }
        : {
              startDay: `${period}-01`,
              endDay: `${period}-${dayjs(period).daysInMonth()}`,
          };
}

/** Returns the instants [start, end) that bound a range in `timeZone`. */
export function getRangeInstants({ startDay, endDay }, timeZone) {
    return [startDay, addDays(endDay, 1)].map(day =>
        getInstant(day, "00:00", timeZone),
    );
}

export function listMonths(firstMonth, monthCount) {
    return Array.from({ length: monthCount }, (_, index) =>
        addMonths(firstMonth, index),
    );
}

/** "November" */
export function formatMonthName(month) {
    return dayjs(month).format("MMMM");
}

/** "2026", "November", or "Nov 2025" outside the current year. */
export function formatPeriod(period, today) {
    if (isYear(period)) {
        return period;
    }
    return getYear(period) === getYear(today)
        ? formatMonthName(period)
        : dayjs(period).format("MMM YYYY");
}

/** Sorts `periods` newest first, with each year before its months. */
export function sortPeriods(periods) {
    const getSortKey = period => (isYear(period) ? `${period}-13` : period);
    return [...periods].sort((first, second) =>
        getSortKey(second).localeCompare(getSortKey(first)),
    );
}

/** The range of `period`, ending `today` if the period is not over. */
export function getElapsedRange(period, today) {
    const range = getPeriodRange(period);
    return today.startsWith(period) ? { ...range, endDay: today } : range;
}

export function getPreviousYear(day) {
    return String(Number(getYear(day)) - 1);
}
