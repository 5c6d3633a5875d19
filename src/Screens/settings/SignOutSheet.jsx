import { useQuery } from "@tanstack/react-query";
import { revokeRefreshToken } from "../../Api/session";
import Banner from "../../Components/Banner";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useServices } from "../../Config/services";
import { useSessionStore } from "../../stores/sessionStore";
import { readSyncStatus } from "../../Sync/syncEngine";
import UnsentEditsWarning from "./UnsentEditsWarning";

/** Returns the count of queued and rejected edits in each database, by membership ID. */
async function countUnsentEdits(databaseFiles) {
    const countsById = {};
    for (const {
        membershipId,
        database,
    } of await databaseFiles.listDatabases()) {
        const { queuedCount, rejectedCount } = await readSyncStatus(database);
        countsById[membershipId] = queuedCount + rejectedCount;
    }
    return countsById;
}

const OpenSignOutSheet = ({ onClose }) => {
    const { apiClient, databaseFiles } = useServices();
    const { user, tokens, endSession } = useSessionStore();
    const countsQuery = useQuery({
        queryKey: ["unsentEditCounts"],
        queryFn: () => countUnsentEdits(databaseFiles),
        gcTime: 0,
    });

    const signOut = () => {
        endSession();
        // Offline, the token cannot be revoked; the phone's only copy is gone all the same.
        revokeRefreshToken(apiClient, tokens.refreshToken).catch(() => {});
    };

    return (
        <ConfirmSheet
            isOpen={!countsQuery.isPending}
            title="Sign out?"
            message="Your records are cleared from this phone. Everything that has synced comes back when you sign in."
            confirmLabel="Sign out now"
            onConfirm={signOut}
            onClose={onClose}
        >
            {countsQuery.isError && (
                <Banner
                    tone="warning"
                    title="Any edits that haven’t synced will be lost"
                />
            )}
            {user.memberships.map(({ id, team }) => (
                <UnsentEditsWarning
                    key={id}
                    editCount={countsQuery.data?.[id]}
                    teamName={team.name}
                />
            ))}
        </ConfirmSheet>
    );
};

const SignOutSheet = ({ isOpen, onClose }) =>
    isOpen && <OpenSignOutSheet onClose={onClose} />;

export default SignOutSheet;
