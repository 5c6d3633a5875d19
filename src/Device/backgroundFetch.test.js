import BackgroundFetch from "react-native-background-fetch";
import { registerBackgroundTask } from "./backgroundFetch";

jest.mock("react-native-background-fetch", () => ({
    NETWORK_TYPE_ANY: 1,
    configure: jest.fn(async () => 2),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
}));

function registerTask(runTask = async () => {}) {
    jest.clearAllMocks();
    registerBackgroundTask(runTask);
    const [options, onEvent, onTimeout] =
        BackgroundFetch.configure.mock.calls[0];
    const [runHeadlessTask] =
        BackgroundFetch.registerHeadlessTask.mock.calls[0];
    return { options, onEvent, onTimeout, runHeadlessTask };
}

test("the task continues on Android after the app is closed", () => {
    expect(registerTask().options).toMatchObject({
        enableHeadless: true,
        stopOnTerminate: false,
        startOnBoot: true,
    });
});

test("a headless event finishes only after the task", async () => {
    const runTask = jest.fn(async () => {});
    const completion = registerTask(runTask).runHeadlessTask({
        taskId: "task-1",
        timeout: false,
    });
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();

    await completion;

    expect(runTask).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith("task-1");
});

test("a failed task still finishes its event", async () => {
    const { onEvent } = registerTask(() =>
        Promise.reject(new Error("offline")),
    );

    await expect(onEvent("task-1")).rejects.toThrow("offline");

    expect(BackgroundFetch.finish).toHaveBeenCalledWith("task-1");
});

test("a timeout finishes without running the task", async () => {
    const runTask = jest.fn();
    const { onTimeout, runHeadlessTask } = registerTask(runTask);

    onTimeout("task-1");
    await runHeadlessTask({ taskId: "task-2", timeout: true });

    expect(runTask).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish.mock.calls).toEqual([["task-1"], ["task-2"]]);
});
