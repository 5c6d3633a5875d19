import DoorOpen from "lucide-react-native/icons/door-open";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash-2";
import { useSheet } from "../../Components/sheets/useSheet";
import { selectMembership, useSessionStore } from "../../stores/sessionStore";
import DeleteAccountSheet from "./DeleteAccountSheet";
import LeaveTeamSheet from "./LeaveTeamSheet";
import SignOutSheet from "./SignOutSheet";

/** Returns SettingsRow props as `actions`, and the `sheets` that confirm them. */
export function useAccountActions() {
    const membership = useSessionStore(selectMembership);
    const leaveSheet = useSheet();
    const signOutSheet = useSheet();
    const deletionSheet = useSheet();
    const canLeave = membership !== null && membership.role !== "owner";

    return {
        actions: [
            canLeave && {
                title: "Leave this team",
                icon: DoorOpen,
                tone: "neutral",
                onPress: leaveSheet.open,
            },
            {
                title: "Sign out",
                icon: LogOut,
                tone: "neutral",
                onPress: signOutSheet.open,
            },
            {
                title: "Delete account",
                titleColor: "danger",
                icon: Trash,
                tone: "danger",
                onPress: deletionSheet.open,
            },
        ].filter(Boolean),
        sheets: (
            <>
                {canLeave && (
                    <LeaveTeamSheet
                        {...leaveSheet.props}
                        membership={membership}
                    />
                )}
                <SignOutSheet {...signOutSheet.props} />
                <DeleteAccountSheet {...deletionSheet.props} />
            </>
        ),
    };
}
