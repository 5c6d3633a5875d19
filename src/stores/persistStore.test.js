import { createStore } from "zustand";
import { persistStore } from "./persistStore";

test("a slow write does not overwrite a later one", async () => {
    jest.useFakeTimers();
    const store = createStore(() => ({ token: null }));
    const writeDelaysMs = [100, 0];
    let savedJson = null;
    const storage = {
        getItem: async () => savedJson,
        async setItem(key, json) {
            await new Promise(resolve =>
                setTimeout(resolve, writeDelaysMs.shift()),
            );
            savedJson = json;
        },
    };
    await persistStore(store, storage, "session");

    store.setState({ token: "first" });
    store.setState({ token: "second" });
    await jest.runAllTimersAsync();

    expect(JSON.parse(savedJson).state).toEqual({ token: "second" });
});
