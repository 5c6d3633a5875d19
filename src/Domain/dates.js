// An instant is "2026-11-19T14:41:00Z", a day "2026-11-19", a month "2026-11" and a time "09:41".
// Days and months are the team's. dayjs's timezone plugin gives wrong results on Hermes.
import dayjs from "dayjs";
import { listEquivalentTimeZones } from "./timeZones";

const DAY_FORMAT = "YYYY-MM-DD";

const formattersByTimeZone = new Map();

function isKnownTimeZone(timeZone) {
    try {
        return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
    } catch {
        return false;
    }
}

function createFormatter(timeZone) {
    return new Intl.DateTimeFormat("en-US", {
        // Hermes uses the phone's zone names, so an older phone has Europe/Kiev but no Europe/Kyiv.
        timeZone:
            listEquivalentTimeZones(timeZone).find(isKnownTimeZone) ?? timeZone,
        hourCycle: "h23",
        year: "numeric",
        month: "2-digit",
        day: "2-digit",
        hour: "2-digit",
        minute: "2-digit",
    });
}

/** Returns "YYYY-MM-DDTHH:mm" as a clock in `timeZone` shows `instant`. */
function getLocalDateTime(instant, timeZone) {
    if (!formattersByTimeZone.has(timeZone)) {
        formattersByTimeZone.set(timeZone, createFormatter(timeZone));
    }
    const [month, day, year, hour, minute] = formattersByTimeZone
        .get(timeZone)
        .format(new Date(instant))
        .match(/\d+/g);
    // On Android, Hermes can treat h23 as h24 and format midnight as hour 24.
    return `${year}-${month}-${day}T${hour === "24" ? "00" : hour}:${minute}`;
}

export function getDeviceTimeZone() {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function formatInstant(date) {
    return new Date(date).toISOString().slice(0, 19) + "Z";
}

export function getCurrentInstant() {
    return formatInstant(Date.now());
}

export function getLocalDay(instant, timeZone) {
    return getLocalDateTime(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant, timeZone) {
    return getLocalDateTime(instant, timeZone).slice(11);
}

/** Returns the instant at which a clock in `timeZone` shows `time` on `day`. */
export function getInstant(day, time, timeZone) {
    const getOffset = timestamp =>
        Date.parse(`${getLocalDateTime(timestamp, timeZone)}Z`) - timestamp;
    const localTimestamp = Date.parse(`${day}T${time}Z`);
    // The second pass corrects an estimate that crossed a daylight-saving change.
    const estimate = localTimestamp - getOffset(localTimestamp);
    return formatInstant(localTimestamp - getOffset(estimate));
}

export function getMonth(day) {
    return day.slice(0, 7);
}

export function addDays(day, dayCount) {
    return dayjs(day).add(dayCount, "day").format(DAY_FORMAT);
}

export function addMonths(month, monthCount) {
    return dayjs(month).add(monthCount, "month").format("YYYY-MM");
}

export function countDays(startDay, endDay) {
    return dayjs(endDay).diff(startDay, "day");
}

/** Returns the instants that bound `month`; `end` is exclusive. */
export function getMonthRange(month, timeZone) {
    return {
        start: getInstant(`${month}-01`, "00:00", timeZone),
        end: getInstant(`${addMonths(month, 1)}-01`, "00:00", timeZone),
    };
}
