import { QueryClient } from "@tanstack/react-query";
import { createApiClient } from "./Api/client";
import { createDatabaseFiles } from "./Database/databaseFiles";
import { startNotifier } from "./Notifications/notifier";
import { useCapabilitiesStore } from "./stores/capabilitiesStore";
import { persistStore } from "./stores/persistStore";
import { usePreferencesStore } from "./stores/preferencesStore";
import { useSessionStore } from "./stores/sessionStore";
import { useSyncStore } from "./stores/syncStore";
import { followSession } from "./Sync/replica";

let runtimePromise = null;

/**
 * Restores the stores and opens the signed-in team's replica, once per process, so that the screens
 * and background fetch share one database connection. Resolves to { services, stop }.
 */
export function startRuntime(adapters) {
    runtimePromise ??= createRuntime(adapters).catch(error => {
        runtimePromise = null;
        throw error;
    });
    return runtimePromise;
}

export async function stopRuntime() {
    const runtime = await runtimePromise;
    runtimePromise = null;
    runtime?.stop();
}

/** Keeps a team's labels and exports from outlasting its replica. Returns an unsubscribe function. */
function deleteFilesOnReplicaClose({ deleteTemporaryFiles }) {
    return useSyncStore.subscribe((state, previousState) => {
        if (previousState.replica && !state.replica) {
            deleteTemporaryFiles().catch(console.error);
        }
    });
}

async function createRuntime(adapters) {
    const { apiUrl, network, preferenceStorage, secureStorage } = adapters;
    const services = {
        ...adapters,
        apiClient: createApiClient({
            apiUrl,
            httpAdapter: network.httpAdapter,
            getSession: useSessionStore.getState,
        }),
        databaseFiles: createDatabaseFiles(adapters),
        notifier: startNotifier(adapters.push),
        // react-query would otherwise pause SQLite queries while the phone is offline.
        queryClient: new QueryClient({
            defaultOptions: {
                queries: { networkMode: "always", retry: false },
                mutations: { networkMode: "always" },
            },
        }),
    };

    const unsubscribers = await Promise.all([
        persistStore(useSessionStore, secureStorage, "session"),
        persistStore(usePreferencesStore, preferenceStorage, "preferences"),
        persistStore(useCapabilitiesStore, preferenceStorage, "capabilities"),
    ]);
    unsubscribers.push(
        services.notifier.stop,
        deleteFilesOnReplicaClose(adapters),
        network.subscribe(isConnected =>
            useSyncStore.setState({ isConnected }),
        ),
        await followSession(services),
    );

    function stop() {
        unsubscribers.forEach(unsubscribe => unsubscribe());
        useSyncStore.getState().replica?.syncEngine.stop();
        useSyncStore.setState(useSyncStore.getInitialState());
        services.queryClient.clear();
    }

    return { services, stop };
}
