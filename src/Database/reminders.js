import { getCurrentInstant } from "../Domain/dates";
import { getReminderInstant } from "../Domain/reminders";
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { getAlertPreferences } from "./alerts";
import { decodeRow } from "./columnTypes";
import { selectPackages } from "./packages";
import { remindersTable } from "./tables/alerts";

export async function getReminder(database, packageId) {
    const [row] = await database.execute(
        "SELECT * FROM reminders WHERE packageId = ?",
        [packageId],
    );
    return row ? decodeRow(remindersTable, row) : null;
}

export async function deleteReminder(transaction, packageId) {
    const reminder = await getReminder(transaction, packageId);
    if (reminder) {
        await deleteRow(transaction, remindersTable, reminder.id);
    }
}

/** Replaces the package's reminder. A null `remindAt` means the default time. */
export async function setReminder(transaction, { packageId, remindAt }) {
    await deleteReminder(transaction, packageId);
    await createRow(
        transaction,
        remindersTable,
        { packageId, remindAt },
        { done: false, createdAt: getCurrentInstant() },
    );
}

export function finishReminder(transaction, id) {
    return updateRow(transaction, remindersTable, id, { done: true });
}

/**
 * Returns { reminder, parcel, dueAt } for each reminder that has a time, earliest first. Nothing is
 * left to pick up once a store pickup is collected, or its order is canceled.
 */
export async function listPickups(database, timeZone) {
    const preferences = await getAlertPreferences(database);
    if (preferences?.hasPickupReminders === false) {
        return [];
    }
    const reminders = await database.execute(
        "SELECT * FROM reminders WHERE NOT done",
    );
    const remindersByPackageId = new Map(
        reminders.map(reminder => [reminder.packageId, reminder]),
    );
    const parcels = await selectPackages(
        database,
        `WHERE id IN (SELECT value FROM json_each(?)) AND NOT (isStorePickup AND (
            status = 'delivered'
            OR (SELECT status FROM orders WHERE id = packages.orderIds ->> 0) IS 'canceled'
        ))`,
        [JSON.stringify([...remindersByPackageId.keys()])],
    );
    const now = getCurrentInstant();
    return parcels
        .map(parcel => {
            const reminder = remindersByPackageId.get(parcel.id);
            return {
                reminder,
                parcel,
                dueAt: getReminderInstant({ reminder, parcel, now, timeZone }),
            };
        })
        .filter(({ dueAt }) => dueAt !== null)
        .sort(
            (first, second) =>
                Date.parse(first.dueAt) - Date.parse(second.dueAt),
        );
}

export async function listDuePickups(database, timeZone) {
    const pickups = await listPickups(database, timeZone);
    return pickups.filter(({ dueAt }) => dueAt <= getCurrentInstant());
}

/** Records the notifications of `pickups`, and returns the pickups that had none on this phone. */
export async function recordPickupNotifications(database, pickups) {
    const rows = await database.execute(
        `INSERT INTO reminderNotifications
        SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
        ON CONFLICT DO NOTHING RETURNING reminderId`,
        [
            JSON.stringify(
                pickups.map(({ reminder, dueAt }) => [reminder.id, dueAt]),
            ),
        ],
    );
    const newIds = new Set(rows.map(row => row.reminderId));
    return pickups.filter(({ reminder }) => newIds.has(reminder.id));
}
