import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useSyncExternalStore } from "react";
import { useServices } from "../Config/services";
import { useLocalQuery } from "../Database/hooks";
import { countInboxes } from "../Database/inboxes";
import { navigationRef } from "../Routes/navigation";
import { usePreferencesStore } from "../stores/preferencesStore";
import { subscribeToForeground } from "../Sync/foreground";
import { openTarget } from "./notifier";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

/** Returns false while the phone blocks notifications, and undefined until it has answered. */
export function useAreNotificationsAllowed() {
    const { push } = useServices();
    const { data, refetch } = useQuery({
        queryKey: PERMISSION_QUERY_KEY,
        queryFn: () => push.isAllowed(),
    });
    useEffect(() => subscribeToForeground(refetch), [refetch]);
    return data;
}

/** Returns a function that shows the phone's permission prompt, unless it was shown before. */
export function useRequestNotifications() {
    const { notifier, push, queryClient } = useServices();
    return useCallback(async () => {
        if (!usePreferencesStore.getState().hasRequestedNotifications) {
            const isAllowed = await push.register();
            usePreferencesStore.setState({ hasRequestedNotifications: true });
            queryClient.setQueryData(PERMISSION_QUERY_KEY, isAllowed);
            await notifier.updateNotifications();
        }
    }, [notifier, push, queryClient]);
}

function subscribeToNavigationReady(onReady) {
    return navigationRef.addListener("ready", onReady);
}

/** Opens tapped notifications, and asks for permission once an inbox can raise alerts. */
export function useNotifications() {
    const { push } = useServices();
    const requestNotifications = useRequestNotifications();
    const isNavigationReady = useSyncExternalStore(
        subscribeToNavigationReady,
        navigationRef.isReady,
    );
    const hasInbox = useLocalQuery(["inboxCount"], countInboxes).data > 0;

    useEffect(() => {
        if (isNavigationReady) {
            return push.onMessage(openTarget);
        }
    }, [isNavigationReady, push]);

    useEffect(() => {
        if (hasInbox) {
            requestNotifications().catch(console.error);
        }
    }, [hasInbox, requestNotifications]);
}
