import BackgroundFetch from "react-native-background-fetch";

const OPTIONS = {
    // In minutes, and the shortest that either platform allows.
    minimumFetchInterval: 15,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    // These keep Android's task running after the app is closed or the phone restarts.
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
};

/** Runs `runTask` whenever the system grants background time. Call it as the bundle loads. */
export function registerBackgroundTask(runTask) {
    const finishTask = taskId => BackgroundFetch.finish(taskId);
    const handleEvent = taskId => runTask().finally(() => finishTask(taskId));

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : handleEvent(taskId),
    );
    // iOS refuses while Background App Refresh is off. Alerts then wait for the app to open.
    BackgroundFetch.configure(OPTIONS, handleEvent, finishTask).catch(
        console.warn,
    );
}
