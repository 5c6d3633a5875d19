const FORMAT_VERSION = 1;

/** Restores `store` from `storage`, then saves each change. Returns an unsubscribe function. */
export async function persistStore(store, storage, key) {
    const saved = JSON.parse(await storage.getItem(key));
    store.setState({ ...store.getInitialState(), ...saved?.state });
    return store.subscribe(state =>
        storage.setItem(
            key,
            JSON.stringify({ version: FORMAT_VERSION, state }),
        ),
    );
}
