import { useEffect } from "react";
import { fetchCapabilities, fetchCurrentUser } from "../Api/session";
import { useServices } from "../Config/services";
import { useCapabilitiesStore } from "../stores/capabilitiesStore";
import { useSessionStore } from "../stores/sessionStore";
import { useIsOffline } from "../stores/syncStore";
import { subscribeToForeground } from "./foreground";

/** Refreshes the stored capabilities and user at start, on reconnect and on foreground. */
export function useAccountRefresh() {
    const { apiClient } = useServices();
    const isOffline = useIsOffline();
    const isSignedIn = useSessionStore(state => state.tokens !== null);
    const updateUser = useSessionStore(state => state.updateUser);

    useEffect(() => {
        // After a failure the stored values stay in use; the sync banner reports the outage.
        const refreshAccount = () =>
            Promise.allSettled([
                fetchCapabilities(apiClient).then(
                    useCapabilitiesStore.setState,
                ),
                isSignedIn && fetchCurrentUser(apiClient).then(updateUser),
            ]);
        if (!isOffline) {
            refreshAccount();
            return subscribeToForeground(refreshAccount);
        }
    }, [apiClient, isOffline, isSignedIn, updateUser]);
}
