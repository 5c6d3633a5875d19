import { useEffect } from "react";
import { useServices } from "../Config/services";
import { useSessionStore } from "../stores/sessionStore";
import { useSyncStore } from "../stores/syncStore";
import { subscribeToForeground } from "./foreground";
import { connectLiveUpdates } from "./liveUpdates";

const RETRY_INTERVAL_MS = 20_000;

function getSubscription() {
    const { tokens, teamId } = useSessionStore.getState();
    return { accessToken: tokens?.accessToken, teamId };
}

/** connectLiveUpdates with a new socket on foreground, because a suspended one can stay half-open. */
function connectAcrossSuspensions(options) {
    let disconnectSocket = connectLiveUpdates(options);
    const unsubscribe = subscribeToForeground(() => {
        disconnectSocket();
        disconnectSocket = connectLiveUpdates(options);
    });
    return () => {
        unsubscribe();
        disconnectSocket();
    };
}

/** Syncs at start, on reconnect, on foreground, on WebSocket messages and after a failure. */
export function useSyncTriggers() {
    const { apiUrl, network, syncEngine } = useServices();
    const isConnected = useSyncStore(state => state.isConnected);
    const hasFailed = useSyncStore(state => state.error !== null);
    const { synchronize } = syncEngine;

    useEffect(() => {
        if (isConnected) {
            synchronize();
            const { openSocket } = network;
            return connectAcrossSuspensions({
                apiUrl,
                openSocket,
                getSubscription,
                synchronize,
            });
        }
    }, [apiUrl, isConnected, network, synchronize]);

    useEffect(() => subscribeToForeground(synchronize), [synchronize]);

    useEffect(() => {
        if (isConnected && hasFailed) {
            const timer = setInterval(synchronize, RETRY_INTERVAL_MS);
            return () => clearInterval(timer);
        }
    }, [hasFailed, isConnected, synchronize]);
}
