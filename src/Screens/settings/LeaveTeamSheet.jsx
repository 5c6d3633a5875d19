import { endMembership } from "../../Api/account";
import { useApiMutation } from "../../Api/hooks";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSessionStore } from "../../stores/sessionStore";
import { useSyncStore } from "../../stores/syncStore";
import UnsentEditsWarning from "./UnsentEditsWarning";

const LeaveTeamSheet = ({ membership: { id, team }, ...sheetProps }) => {
    const updateUser = useSessionStore(state => state.updateUser);
    const editCount = useSyncStore(
        state => state.queuedCount + state.rejectedCount,
    );
    const membershipRemoval = useApiMutation(endMembership, {
        onSuccess: updateUser,
    });
    return (
        <ConfirmSheet
            {...sheetProps}
            title={`Leave ${team.name}?`}
            message="Its records are cleared from this phone. To come back, you’ll need a new invite."
            confirmLabel="Leave team"
            onConfirm={() => membershipRemoval.mutate(id)}
        >
            <UnsentEditsWarning editCount={editCount} teamName={team.name} />
        </ConfirmSheet>
    );
};

export default LeaveTeamSheet;
