import { getCurrentInstant } from "../../src/Domain/dates";

export function buildAlert(fields) {
    return {
        id: "alert-1",
        kind: "cancellation",
        orderId: "order-1",
        packageId: null,
        inboxId: null,
        title: "Order canceled",
        body: "Target …8827 · Prismatic Evolutions ETB",
        groupTitle: "Target orders canceled",
        createdAt: getCurrentInstant(),
        isRead: false,
        ...fields,
    };
}

/** Returns the cancellations of `count` different orders. */
export function buildAlerts(count, fields) {
    return Array.from({ length: count }, (_, index) =>
        buildAlert({
            id: `alert-${index}`,
            orderId: `order-${index}`,
            ...fields,
        }),
    );
}

export function buildAlertPreferences(fields) {
    return {
        id: "member-1",
        mutedKinds: [],
        hasPickupReminders: true,
        hasEmailCopy: false,
        readUntil: null,
        ...fields,
    };
}

export function buildReminder(fields) {
    return {
        id: "reminder-1",
        packageId: "package-1",
        remindAt: null,
        done: false,
        createdAt: "2026-11-16T15:00:00Z",
        ...fields,
    };
}
