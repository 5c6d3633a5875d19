import notifee, {
    AlarmType,
    AndroidImportance,
    AuthorizationStatus,
    EventType,
    TriggerType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import { lightColors } from "../Config/colors";

/**
 * @typedef {object} PushMessage
 * @property {string} id A message replaces the notification that has its ID.
 * @property {string} kind An alert's kind, or "reminder".
 * @property {string} title
 * @property {string} body
 * @property {object} target What `onMessage` reports when the user taps the notification.
 * @property {boolean} [isSilent]
 * @property {string} [dueAt] The instant of a scheduled message.
 */

// Android keeps 50 scheduled notifications, and iOS 64. Delayed ones count too.
const MAX_SCHEDULED_COUNT = 45;

const CHANNEL_NAMES = {
    cancellation: "Cancellations",
    delivery: "Deliveries",
    exception: "Delivery problems",
    inbox_revoked: "Disconnected inboxes",
    reminder: "Pickup reminders",
};

const SILENT_IOS_OPTIONS = {
    interruptionLevel: "passive",
    foregroundPresentationOptions: { banner: false, sound: false, list: true },
};

function isAuthorized({ authorizationStatus }) {
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android renders a notification's text as HTML. */
function escapeText(text) {
    return Platform.OS === "android"
        ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;")
        : text;
}

/** Creates the Android channel of `kind` if it is new, and returns Notifee's form of the message. */
async function prepareNotification({
    id,
    kind,
    title,
    body,
    target,
    isSilent = false,
}) {
    await notifee.createChannel({
        id: kind,
        name: CHANNEL_NAMES[kind],
        importance: AndroidImportance.HIGH,
        sound: "default",
    });
    return {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { target: JSON.stringify(target) },
        android: {
            channelId: kind,
            smallIcon: "ic_notification",
            color: lightColors.primary,
            onlyAlertOnce: isSilent,
            pressAction: { id: "default" },
        },
        ios: {
            threadId: kind,
            ...(isSilent ? SILENT_IOS_OPTIONS : { sound: "default" }),
        },
    };
}

/** @param {PushMessage} message */
async function showMessage(message) {
    await notifee.displayNotification(await prepareNotification(message));
}

/** Android delays an inexact alarm, so a trigger that is already due is left to fire. */
async function cancelUpcomingNotifications() {
    for (const {
        notification,
        trigger,
    } of await notifee.getTriggerNotifications()) {
        if (trigger.timestamp > Date.now()) {
            await notifee.cancelTriggerNotification(notification.id);
        }
    }
}

/** Replaces the scheduled notifications with the first of `messages`, which are earliest first. */
async function scheduleMessages(messages) {
    await cancelUpcomingNotifications();
    for (const message of messages.slice(0, MAX_SCHEDULED_COUNT)) {
        await notifee.createTriggerNotification(
            await prepareNotification(message),
            {
                type: TriggerType.TIMESTAMP,
                // Notifee throws for an instant that has passed meanwhile.
                timestamp: Math.max(
                    Date.parse(message.dueAt),
                    Date.now() + 1000,
                ),
                // An exact alarm would be skipped without the SCHEDULE_EXACT_ALARM permission.
                alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
            },
        );
    }
}

/** Call it once, as the bundle loads: Notifee needs its background handler before any screen. */
export function createPush() {
    let listener = null;
    let unopenedTarget = null;

    function reportTap(notification) {
        unopenedTarget = JSON.parse(notification.data.target);
        flushTarget();
    }

    function flushTarget() {
        if (listener && unopenedTarget) {
            listener(unopenedTarget);
            unopenedTarget = null;
        }
    }

    async function handleEvent({ type, detail }) {
        if (type === EventType.PRESS) {
            reportTap(detail.notification);
        }
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the tap that launched the app as an event.
    let needsLaunchCheck = Platform.OS === "android";

    /** Calls `onTap(target)` for each tap, including one that launched the app. */
    function onMessage(onTap) {
        if (needsLaunchCheck && !unopenedTarget) {
            notifee
                .getInitialNotification()
                .then(launch => launch && reportTap(launch.notification))
                .catch(console.error);
        }
        needsLaunchCheck = false;
        listener = onTap;
        flushTarget();
        return () => {
            listener = null;
        };
    }

    return {
        register: async () => isAuthorized(await notifee.requestPermission()),
        isAllowed: async () =>
            isAuthorized(await notifee.getNotificationSettings()),
        openSettings: () =>
            Platform.OS === "android"
                ? notifee.openNotificationSettings()
                : Linking.openSettings(),
        onMessage,
        showMessage,
        scheduleMessages,
        cancelMessages: () => notifee.cancelAllNotifications(),
    };
}
