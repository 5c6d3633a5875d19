// The replica is the active membership's database and sync engine.
import { createTaskQueue } from "../Database/createDatabase";
import { LOCAL_QUERY_KEY } from "../Database/hooks";
import { selectMembership, useSessionStore } from "../stores/sessionStore";
import { INITIAL_SYNC_STATUS, useSyncStore } from "../stores/syncStore";
import { createSyncEngine, readSyncStatus } from "./syncEngine";

/** Identifies the replica that `session` needs. It is null without a token or a team. */
export function selectReplicaKey(session) {
    const membership = session.tokens && selectMembership(session);
    return membership ? `${membership.id}.${membership.role}` : null;
}

/** Keeps the sync store's `replica` matched to the session. Returns an unsubscribe function. */
export async function followSession(services) {
    const { apiClient, databaseFiles, queryClient } = services;
    const enqueueTask = createTaskQueue();

    async function openReplica(key, membership) {
        const teamId = membership.team.id;
        const { markOverSeatLimit, removeMembership, updateMembership } =
            useSessionStore.getState();
        const listener = {
            onMembership: updateMembership,
            onRowsChange: () => reloadLocalQueries(queryClient),
            onStatusChange(status) {
                useSyncStore.setState(status);
                if (status.error?.code === "not_a_member") {
                    removeMembership(teamId);
                } else if (status.error?.code === "seat_limit") {
                    markOverSeatLimit(teamId);
                }
            },
        };
        const database = await databaseFiles.openDatabase(membership);
        const syncEngine = createSyncEngine({
            database,
            apiClient,
            teamId,
            listener,
        });
        useSyncStore.setState({
            ...(await readSyncStatus(database)),
            replica: { key, database, syncEngine },
        });
    }

    async function updateReplica() {
        const session = useSessionStore.getState();
        const key = selectReplicaKey(session);
        const { replica } = useSyncStore.getState();
        const hasChanged = key !== replica?.key;
        if (replica && hasChanged) {
            replica.syncEngine.stop();
            useSyncStore.setState({ ...INITIAL_SYNC_STATUS, replica: null });
            queryClient.removeQueries();
        }
        await databaseFiles.deleteRevokedDatabases(
            session.user?.memberships ?? [],
        );
        if (key && hasChanged) {
            await openReplica(key, selectMembership(session));
        }
    }

    function scheduleUpdate() {
        return enqueueTask(updateReplica).catch(replicaError =>
            useSyncStore.setState({ replicaError }),
        );
    }

    const unsubscribe = useSessionStore.subscribe(scheduleUpdate);
    await scheduleUpdate();
    return unsubscribe;
}

async function reloadLocalQueries(queryClient) {
    const filters = { queryKey: [LOCAL_QUERY_KEY] };
    // Invalidation alone keeps a first load that began before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
}
