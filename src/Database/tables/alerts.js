import { boolean, json, scalar } from "../columnTypes";

export const alertsTable = {
    name: "alerts",
    noun: "alert",
    columns: {
        kind: scalar,
        orderId: scalar,
        packageId: scalar,
        inboxId: scalar,
        title: scalar,
        body: scalar,
        groupTitle: scalar,
        createdAt: scalar,
        isRead: boolean,
    },
};

/** Holds one row: the signed-in member's. */
export const alertPreferencesTable = {
    name: "alertPreferences",
    noun: "alert setting",
    columns: {
        mutedKinds: json,
        hasPickupReminders: boolean,
        hasEmailCopy: boolean,
        readUntil: scalar,
    },
};

export const remindersTable = {
    name: "reminders",
    noun: "pickup reminder",
    columns: {
        packageId: scalar,
        remindAt: scalar,
        done: boolean,
        createdAt: scalar,
    },
};
