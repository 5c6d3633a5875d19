import { startRuntime } from "../runtime";
import { useSyncStore } from "../stores/syncStore";

/** Syncs and shows the new alerts. It also runs in a process that has no screens. */
export async function runBackgroundSync(adapters) {
    const { services } = await startRuntime(adapters);
    await useSyncStore.getState().replica?.syncEngine.synchronize();
    await services.notifier.updateNotifications();
}
