import dayjs from "dayjs";
import {
    addDays,
    formatInstant,
    getInstant,
    getLocalDay,
    getLocalTime,
} from "./dates";
import { maskFreeText } from "./masking";
import {
    getDestinationLabel,
    getPackageTitle,
    isReadyForPickup,
} from "./packages";
import { formatCount, joinDetails } from "./text";

const DEFAULT_REMINDER_TIME = "18:00";
const EVENING_DELAY_MINUTES = 30;
const NIGHT_START_TIME = "21:00";
const MORNING_TIME = "09:00";

/** Returns when `parcel` started waiting for its pickup, or null while it is on its way. */
function getArrivalInstant(parcel) {
    return isReadyForPickup(parcel) ? parcel.lastEventAt : parcel.deliveredAt;
}

/** 18:00 on the day of `instant`. After that, half an hour later; at night, the next morning. */
export function getDefaultInstantAfter(instant, timeZone) {
    const day = getLocalDay(instant, timeZone);
    const time = getLocalTime(instant, timeZone);
    if (time < DEFAULT_REMINDER_TIME) {
        return getInstant(day, DEFAULT_REMINDER_TIME, timeZone);
    }
    if (time < NIGHT_START_TIME) {
        return formatInstant(
            dayjs(instant).add(EVENING_DELAY_MINUTES, "minute"),
        );
    }
    return getInstant(addDays(day, 1), MORNING_TIME, timeZone);
}

/** Returns when `reminder` fires, or null while it waits for an ETA or for an overdue delivery. */
export function getReminderInstant({ reminder, parcel, now, timeZone }) {
    if (reminder.remindAt) {
        return reminder.remindAt;
    }
    const arrivedAt = getArrivalInstant(parcel);
    if (arrivedAt) {
        const startedAt =
            arrivedAt > reminder.createdAt ? arrivedAt : reminder.createdAt;
        return getDefaultInstantAfter(startedAt, timeZone);
    }
    if (!parcel.eta || parcel.status === "exception") {
        return null;
    }
    const instant = getInstant(parcel.eta, DEFAULT_REMINDER_TIME, timeZone);
    return instant > now ? instant : null;
}

function buildReminderMessage(dueAt, parcels) {
    const [parcel] = parcels;
    const isSingle = parcels.length === 1;
    const haveArrived = parcels.every(getArrivalInstant);
    const body = joinDetails(
        isSingle
            ? getPackageTitle(parcel)
            : formatCount(parcels.length, "package"),
        ...new Set(parcels.map(getDestinationLabel)),
    );
    return {
        id: `reminder.${dueAt}`,
        kind: "reminder",
        dueAt,
        title: haveArrived ? "Time to pick up" : "Check for your delivery",
        // An item's title can hold an amount, and a place's label a street.
        body: maskFreeText(body),
        target: isSingle
            ? { route: "PackageDetail", params: { packageId: parcel.id } }
            : { route: haveArrived ? "Alerts" : "Packages" },
    };
}

/** Returns one push message for each `dueAt` of `pickups`, which are { parcel, dueAt }. */
export function buildReminderMessages(pickups) {
    const instants = new Set(pickups.map(({ dueAt }) => dueAt));
    return Array.from(instants, instant =>
        buildReminderMessage(
            instant,
            pickups
                .filter(({ dueAt }) => dueAt === instant)
                .map(({ parcel }) => parcel),
        ),
    );
}
