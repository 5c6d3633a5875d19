import { createTaskQueue } from "../Database/createDatabase";

const FORMAT_VERSION = 1;

/** Restores `store` from `storage`, then saves each change. Returns an unsubscribe function. */
export async function persistStore(store, storage, key) {
    const saved = JSON.parse(await storage.getItem(key));
    store.setState({ ...store.getInitialState(), ...saved?.state });
    // The Keychain can finish concurrent writes out of order, and so keep a spent refresh token.
    const enqueueTask = createTaskQueue();
    return store.subscribe(state => {
        const json = JSON.stringify({ version: FORMAT_VERSION, state });
        enqueueTask(() => storage.setItem(key, json)).catch(console.error);
    });
}
