// Turns the replica's alerts and reminders into notifications, with or without the screens.
import dayjs from "dayjs";
import { showToast } from "../Components/toasts";
import {
    markAlertRead,
    markAlertsNotified,
    readPendingAlerts,
} from "../Database/alerts";
import { createTaskQueue } from "../Database/createDatabase";
import { listPickups, recordPickupNotifications } from "../Database/reminders";
import { buildAlertMessages } from "../Domain/alerts";
import { getCurrentInstant } from "../Domain/dates";
import { maskFreeText } from "../Domain/masking";
import { buildReminderMessages } from "../Domain/reminders";
import { openRoute } from "../Routes/navigation";
import { usePreferencesStore } from "../stores/preferencesStore";
import { selectMembership, useSessionStore } from "../stores/sessionStore";
import { useSyncStore } from "../stores/syncStore";

// A reminder that reaches the phone later than this is only listed under Alerts.
const MAX_REMINDER_DELAY_HOURS = 3;

/** Opens the subject of a message, and marks its alert read. */
export function openTarget({ route, params, alertId }) {
    openRoute(route, params);
    if (alertId) {
        const { syncEngine } = useSyncStore.getState().replica;
        syncEngine
            .runEdit(transaction => markAlertRead(transaction, alertId))
            .catch(console.error);
    }
}

function showInAppMessage({ kind, title, target }) {
    showToast(title, {
        type: kind === "delivery" ? "success" : "error",
        action: { label: "View", onPress: () => openTarget(target) },
    });
}

/**
 * Updates the notifications after every sync and edit, and cancels them all when the replica closes.
 * Returns { updateNotifications, stop }.
 */
export function startNotifier(push) {
    const enqueueTask = createTaskQueue();
    let queuedUpdate = null;
    let scheduledJson = null;

    async function showMessages(messages, isAllowed) {
        const { isMasked } = usePreferencesStore.getState();
        for (const message of messages) {
            if (isAllowed) {
                const body = isMasked
                    ? maskFreeText(message.body)
                    : message.body;
                await push.showMessage({ ...message, body });
            } else if (!message.isSilent) {
                showInAppMessage(message);
            }
        }
    }

    async function notifyAlerts(database, isAllowed) {
        const { pendingIds, alerts } =
            await database.runTransaction(readPendingAlerts);
        await showMessages(buildAlertMessages(alerts), isAllowed);
        await markAlertsNotified(database, pendingIds);
    }

    async function scheduleReminders(pickups) {
        const messages = buildReminderMessages(pickups);
        if (JSON.stringify(messages) !== scheduledJson) {
            await push.scheduleMessages(messages);
            scheduledJson = JSON.stringify(messages);
        }
    }

    async function notifyReminders(database, isAllowed, timeZone) {
        const pickups = await listPickups(database, timeZone);
        const now = getCurrentInstant();
        const upcomingPickups = pickups.filter(
            ({ dueAt }) => isAllowed && dueAt > now,
        );
        await scheduleReminders(upcomingPickups);
        await recordPickupNotifications(database, upcomingPickups);

        const recentPickups = pickups.filter(
            ({ dueAt }) =>
                dueAt <= now &&
                dayjs(now).diff(dueAt, "hour") < MAX_REMINDER_DELAY_HOURS,
        );
        const missedPickups = await recordPickupNotifications(
            database,
            recentPickups,
        );
        await showMessages(buildReminderMessages(missedPickups), isAllowed);
    }

    async function runUpdate() {
        queuedUpdate = null;
        const { replica, isComplete } = useSyncStore.getState();
        const membership = selectMembership(useSessionStore.getState());
        if (replica && membership && isComplete) {
            const isAllowed = await push.isAllowed();
            await notifyAlerts(replica.database, isAllowed);
            await notifyReminders(
                replica.database,
                isAllowed,
                membership.team.timeZone,
            );
        }
    }

    /** Resolves after an update that began after this call. The next update retries a failure. */
    function updateNotifications() {
        queuedUpdate ??= enqueueTask(runUpdate).catch(console.error);
        return queuedUpdate;
    }

    async function cancelNotifications() {
        scheduledJson = null;
        await push.cancelMessages();
    }

    const stop = useSyncStore.subscribe((state, previousState) => {
        if (previousState.replica && !state.replica) {
            enqueueTask(cancelNotifications).catch(console.error);
        } else {
            updateNotifications();
        }
    });

    return { updateNotifications, stop };
}
