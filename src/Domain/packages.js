// `package` is a reserved word, so a variable that holds one is called `parcel`.
import dayjs from "dayjs";
import { formatDay, formatRelativeDay } from "./dateLabels";
import { addDays, countDays, getInstant, getLocalDay } from "./dates";
import { abbreviateIdentifier, joinDetails } from "./text";

export const STALE_DAY_COUNT = 10;

export const PACKAGE_GROUP_TITLES = {
    today: "Arriving today",
    inTransit: "In transit",
    delivered: "Delivered",
    exception: "Exception",
};

// `stepCount` is the progress out of four steps.
const STATUSES = {
    pending: { label: "Label created", tone: "pending", stepCount: 1 },
    in_transit: { label: "In transit", tone: "info", stepCount: 2 },
    out_for_delivery: {
        label: "Out for delivery",
        tone: "warning",
        stepCount: 3,
    },
    delivered: { label: "Delivered", tone: "success", stepCount: 4 },
    exception: { label: "Exception", tone: "danger", stepCount: 3 },
};

const STORE_PICKUP_LABELS = {
    out_for_delivery: "Ready for pickup",
    delivered: "Picked up",
};

/** Returns { label, tone, stepCount }. */
export function describePackageStatus({ status, isStorePickup }) {
    const pickupLabel = isStorePickup && STORE_PICKUP_LABELS[status];
    return {
        ...STATUSES[status],
        label: pickupLabel || STATUSES[status].label,
    };
}

export function isReadyForPickup({ status, isStorePickup }) {
    return Boolean(isStorePickup) && status === "out_for_delivery";
}

/** A package whose last event precedes the returned instant is stale. */
export function getStaleCutoff({ today, timeZone }) {
    return getInstant(addDays(today, 1 - STALE_DAY_COUNT), "00:00", timeZone);
}

/** "Today", "Tomorrow" or "Sat, Nov 21". */
function formatUpcomingDay(day, calendar) {
    return countDays(calendar.today, day) <= 1
        ? formatRelativeDay(day, calendar)
        : dayjs(day).format("ddd, MMM D");
}

function lowerRelativeDay(dayLabel) {
    return /\d/.test(dayLabel) ? dayLabel : dayLabel.toLowerCase();
}

function getExceptionLabel({ events }) {
    const description = events?.[0]?.description ?? "";
    if (/attempt|missed/i.test(description)) {
        return "Missed you";
    }
    return /delay/i.test(description) ? "Delayed" : "Problem";
}

/** Says when `parcel` arrives: a short `label` with its theme `color`, and a `headline`. */
export function describeArrival(parcel, calendar) {
    const { status, eta, deliveredAt } = parcel;
    const statusLabel = describePackageStatus(parcel).label;
    if (status === "delivered") {
        const day = getLocalDay(deliveredAt, calendar.timeZone);
        const label = formatRelativeDay(day, calendar);
        const headline = `${statusLabel} ${lowerRelativeDay(label)}`;
        return { label, color: "success", headline };
    }
    if (status === "exception") {
        return {
            label: getExceptionLabel(parcel),
            color: "danger",
            headline: "Delivery problem",
        };
    }
    if (isReadyForPickup(parcel)) {
        return { label: "Ready", color: "text", headline: "Waiting for you" };
    }
    if (!eta) {
        return {
            label: "No ETA",
            color: "textSecondary",
            headline: "No ETA yet",
        };
    }
    if (eta < calendar.today) {
        const dayLabel = formatDay(eta, calendar);
        return {
            label: `Due ${dayLabel}`,
            color: "warning",
            headline: `Was due ${dayLabel}`,
        };
    }
    const label = formatUpcomingDay(eta, calendar);
    return {
        label,
        color: "text",
        headline: `Arrives ${lowerRelativeDay(label)}`,
    };
}

/** Names a row of listPackages by its contents, its retailer or its carrier. */
export function getPackageTitle({ itemTitle, retailer, carrier }) {
    const sender = retailer || carrier;
    return itemTitle || (sender ? `${sender} package` : "Package");
}

/** Where a row of listPackages is going, without its address. Null where that is unknown. */
export function getDestinationLabel({ direction, isStorePickup, placeLabel }) {
    if (direction === "outbound") {
        return "To buyer";
    }
    return isStorePickup ? "Store pickup" : placeLabel;
}

/** "UPS …4821 · Home" */
export function formatPackageSubtitle(parcel) {
    const number = `${parcel.carrier} ${abbreviateIdentifier(parcel.trackingNumber)}`;
    return (
        joinDetails(number.trim(), getDestinationLabel(parcel)) ||
        "No tracking number"
    );
}

/** Returns those of one order's `items` that the package's emails name, or else all of them. */
export function selectPackedItems({ orderItemIds }, items) {
    const namedItems = items.filter(({ id }) => orderItemIds.includes(id));
    return (namedItems.length > 0 ? namedItems : items)
        .map(item => ({
            ...item,
            quantity: item.quantity - item.canceledQuantity,
        }))
        .filter(({ quantity }) => quantity > 0);
}
