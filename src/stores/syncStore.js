import { create } from "zustand";

export const INITIAL_SYNC_STATUS = {
    // False until the last page of a pull is stored.
    isComplete: false,
    progress: 0,
    lastSyncedAt: null,
    queuedCount: 0,
    rejectedCount: 0,
    // Why the latest sync failed.
    error: null,
};

export const useSyncStore = create(() => ({
    ...INITIAL_SYNC_STATUS,
    isConnected: true,
    // { key, database, syncEngine }, or null without a membership.
    replica: null,
    replicaError: null,
}));

/** Whether the phone has no network, or cannot reach the server over it. */
export function useIsOffline() {
    return useSyncStore(
        state => !state.isConnected || state.error?.code === "offline",
    );
}
