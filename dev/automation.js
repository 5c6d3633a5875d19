// What the panel and the end-to-end tests can do to the preview, as `window.preview`.
import axios from "axios";
import { navigationRef, openRoute } from "../src/Routes/navigation";
import { listRoutes } from "../src/Routes/routes";
import { startRuntime } from "../src/runtime";
import { usePreferencesStore } from "../src/stores/preferencesStore";
import { useSessionStore } from "../src/stores/sessionStore";
import { useSyncStore } from "../src/stores/syncStore";
import { selectReplicaKey } from "../src/Sync/replica";
import { useControls } from "./controls";
import { previewServices } from "./services";
import { showBarcode } from "./standIns/camera";
import { listDatabaseFiles } from "./standIns/connection";
import { tapNotification, useNotificationCenter } from "./standIns/push";

export const devClient = axios.create({
    baseURL: `${previewServices.apiUrl}/dev`,
});

export const automation = {
    /** Signs in without a code, skips onboarding, and returns the session. */
    async signIn({ email, plan }) {
        await startRuntime(previewServices);
        const { data: session } = await devClient.post("/login", {
            email,
            plan,
        });
        useSessionStore
            .getState()
            .startSession({ ...session, isNewUser: false });
        return session;
    },

    isSynced() {
        const { replica, isComplete, queuedCount } = useSyncStore.getState();
        const isOpen =
            replica?.key === selectReplicaKey(useSessionStore.getState());
        return (
            isOpen && isComplete && queuedCount === 0 && navigationRef.isReady()
        );
    },

    async resetQueries() {
        const { services } = await startRuntime(previewServices);
        services.queryClient.resetQueries();
    },

    executeSql: sql => useSyncStore.getState().replica.database.execute(sql),
    getNotifications: () => useNotificationCenter.getState(),
    listDatabaseFiles,
    isSignedIn: () => useSessionStore.getState().tokens !== null,
    listRouteNames: role => listRoutes(role).map(({ name }) => name),
    openRoute: ({ name, params }) => openRoute(name, params),
    setControls: controls => useControls.setState(controls),
    setPreferences: preferences => usePreferencesStore.setState(preferences),
    showBarcode,
    tapNotification,
};
