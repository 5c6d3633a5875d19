import UserMinus from "lucide-react-native/icons/user-minus";
import { useApiMutation } from "../../Api/hooks";
import { changeMemberRole, removeMember } from "../../Api/team";
import ActionSheet from "../../Components/sheets/ActionSheet";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { useIsOffline } from "../../stores/syncStore";
import { ASSIGNABLE_ROLES, ROLE_NAMES } from "./roleDetails";

// By the new role.
const ROLE_CHANGE_MESSAGES = {
    helper: "They’ll see and edit your orders, inventory and sales, amounts included.",
    packer: "They’ll keep only the scanner and to-ship list. Everything else is cleared from their phone, including edits that haven’t synced.",
};

// By member status.
const REMOVAL_TEXTS = {
    active: {
        actionLabel: "Remove from team",
        title: "Remove this teammate?",
        message:
            "They lose access right away, and the team is cleared from their phone. What they already synced stays.",
        confirmLabel: "Remove",
    },
    invited: {
        actionLabel: "Withdraw invite",
        title: "Withdraw this invite?",
        message: "That frees their seat. You can invite them again later.",
        confirmLabel: "Withdraw",
    },
};

const MemberSheet = ({ member: { id, role, status }, ...sheetProps }) => {
    const isOffline = useIsOffline();
    const roleSheet = useSheet();
    const removalSheet = useSheet();
    const roleChange = useApiMutation(changeMemberRole);
    const removal = useApiMutation(removeMember);
    const newRole = role === "helper" ? "packer" : "helper";
    const { actionLabel, ...removalTexts } = REMOVAL_TEXTS[status];

    return (
        <>
            <ActionSheet
                {...sheetProps}
                message={isOffline ? "Needs connection" : ROLE_NAMES[role]}
                actions={[
                    {
                        label: `Change to ${newRole}`,
                        icon: ASSIGNABLE_ROLES[newRole].icon,
                        onPress: roleSheet.open,
                    },
                    {
                        label: actionLabel,
                        icon: UserMinus,
                        isDestructive: true,
                        onPress: removalSheet.open,
                    },
                ]}
            />
            <ConfirmSheet
                {...roleSheet.props}
                title={`Change to ${newRole}?`}
                message={ROLE_CHANGE_MESSAGES[newRole]}
                confirmLabel="Change role"
                confirmVariant="primary"
                onConfirm={() => roleChange.mutate({ id, role: newRole })}
            />
            <ConfirmSheet
                {...removalSheet.props}
                {...removalTexts}
                onConfirm={() => removal.mutate(id)}
            />
        </>
    );
};

export default MemberSheet;
