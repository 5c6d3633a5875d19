// Runs Notifee's own JavaScript, including its validation, over a fake native module.
const NOW = Date.parse("2026-11-19T14:41:00Z");
const HOUR_MS = 3_600_000;
const TARGET = { route: "OrderDetail", params: { orderId: "order-1" } };
const MESSAGE = {
    id: "alert.1",
    kind: "cancellation",
    title: "Order canceled",
    body: "Scarlet & Violet",
    target: TARGET,
};
const TAPPED_NOTIFICATION = { data: { target: JSON.stringify(TARGET) } };

function loadPush(platform, nativeMethods) {
    jest.resetModules();
    const {
        DeviceEventEmitter,
        NativeModules,
        Platform,
    } = require("react-native");
    const native = {
        ANDROID_API_LEVEL: 36,
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        cancelAllNotifications: jest.fn(async () => {}),
        cancelTriggerNotification: jest.fn(async () => {}),
        createChannel: jest.fn(async () => {}),
        createTriggerNotification: jest.fn(async () => {}),
        displayNotification: jest.fn(async () => {}),
        getInitialNotification: async () => null,
        getTriggerNotifications: async () => [],
        ...nativeMethods,
    };
    Platform.OS = platform;
    NativeModules.NotifeeApiModule = native;
    const library = require("@notifee/react-native");
    const emitTap = () =>
        DeviceEventEmitter.emit("app.notifee.notification-event", {
            type: library.EventType.PRESS,
            detail: { notification: TAPPED_NOTIFICATION },
        });
    return { push: require("./push").createPush(), native, library, emitTap };
}

function buildScheduledMessage(hourCount) {
    return {
        ...MESSAGE,
        id: `reminder.${hourCount}`,
        kind: "reminder",
        dueAt: new Date(NOW + hourCount * HOUR_MS).toISOString(),
    };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
])(
    "authorizationStatus=%i means allowed=%s",
    async (authorizationStatus, expected) => {
        const readSettings = async () => ({ authorizationStatus });
        const { push } = loadPush("ios", {
            requestPermission: readSettings,
            getNotificationSettings: readSettings,
        });

        expect([await push.register(), await push.isAllowed()]).toEqual([
            expected,
            expected,
        ]);
    },
);

test("Android shows a message in its kind's channel, with its HTML escaped", async () => {
    const { push, native } = loadPush("android");

    await push.showMessage(MESSAGE);

    expect(native.createChannel.mock.calls[0][0]).toMatchObject({
        id: "cancellation",
        name: "Cancellations",
    });
    expect(native.displayNotification.mock.calls[0][0]).toMatchObject({
        body: "Scarlet &amp; Violet",
        android: {
            channelId: "cancellation",
            pressAction: { launchActivity: "default" },
        },
    });
});

test("iOS updates a silent message without a banner or sound", async () => {
    const { push, native } = loadPush("ios");

    await push.showMessage({ ...MESSAGE, isSilent: true });

    const [{ ios }] = native.displayNotification.mock.calls[0];
    expect(ios).toMatchObject({
        interruptionLevel: "passive",
        foregroundPresentationOptions: { banner: false },
    });
    expect(ios.sound).toBeUndefined();
});

test("scheduling uses inexact alarms, within Android's limit", async () => {
    const { push, native, library } = loadPush("android");

    await push.scheduleMessages(
        Array.from({ length: 70 }, (_, index) =>
            buildScheduledMessage(index + 1),
        ),
    );

    const { calls } = native.createTriggerNotification.mock;
    expect(calls.length).toBeLessThanOrEqual(50);
    expect(calls[0][1]).toMatchObject({
        timestamp: NOW + HOUR_MS,
        alarmManager: { type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
});

test("a message whose time has just passed is still scheduled", async () => {
    const { push, native } = loadPush("ios");

    await push.scheduleMessages([buildScheduledMessage(0)]);

    expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test("rescheduling cancels upcoming triggers, but not a delayed one", async () => {
    const { push, native } = loadPush("ios", {
        getTriggerNotifications: async () => [
            {
                notification: { id: "delayed" },
                trigger: { timestamp: NOW - 1 },
            },
            {
                notification: { id: "upcoming" },
                trigger: { timestamp: NOW + 1 },
            },
        ],
    });

    await push.scheduleMessages([]);

    expect(native.cancelTriggerNotification.mock.calls).toEqual([["upcoming"]]);
});

test("cancelMessages removes shown and scheduled notifications", async () => {
    const { push, native } = loadPush("ios");

    await push.cancelMessages();

    expect(native.cancelAllNotifications).toHaveBeenCalled();
});

test("a tap before the screens listen is reported once they do", () => {
    const { push, emitTap } = loadPush("ios");
    const onTap = jest.fn();
    emitTap();

    push.onMessage(onTap)();
    push.onMessage(onTap);

    expect(onTap.mock.calls).toEqual([[TARGET]]);
});

test("Android reports the tap that launched the app once", async () => {
    const { push } = loadPush("android", {
        getInitialNotification: async () => ({
            notification: TAPPED_NOTIFICATION,
        }),
    });
    const onTap = jest.fn();

    push.onMessage(onTap)();
    push.onMessage(onTap);
    await jest.runAllTimersAsync();

    expect(onTap.mock.calls).toEqual([[TARGET]]);
});
