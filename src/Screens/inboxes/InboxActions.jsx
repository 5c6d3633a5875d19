import CalendarClock from "lucide-react-native/icons/calendar-clock";
import KeyRound from "lucide-react-native/icons/key-round";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { useApiMutation } from "../../Api/hooks";
import {
    pauseInbox,
    removeInbox,
    resumeInbox,
    scanInbox,
} from "../../Api/inboxes";
import EmailAddress from "../../Components/privacy/EmailAddress";
import ActionSheet from "../../Components/sheets/ActionSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { showToast } from "../../Components/toasts";
import { getServiceName, isScannable } from "../../Domain/inboxes";
import { openRoute } from "../../Routes/navigation";
import { useIsOffline } from "../../stores/syncStore";
import RemoveInboxSheet from "./RemoveInboxSheet";
import { useReconnectInbox } from "./useReconnectInbox";

function useInboxRequest(sendRequest, successMessage) {
    return useApiMutation(sendRequest, {
        onSuccess: () => showToast(successMessage),
    }).mutate;
}

/** The action sheet of `inbox`, and the removal sheet that it leads to. */
const InboxActions = ({ inbox, ...sheetProps }) => {
    const isOffline = useIsOffline();
    const removalSheet = useSheet();
    const { reconnectInbox } = useReconnectInbox();
    const requestScan = useInboxRequest(scanInbox, "Rescanning this inbox");
    const requestPause = useInboxRequest(pauseInbox, "Inbox paused");
    const requestResume = useInboxRequest(resumeInbox, "Inbox resumed");
    const requestRemoval = useInboxRequest(removeInbox, "Inbox removed");

    const scanActions = [
        {
            label: "Rescan now",
            icon: RefreshCw,
            onPress: () => requestScan(inbox),
        },
        {
            label: "Scan older mail",
            icon: CalendarClock,
            onPress: () => openRoute("OlderMail", { inboxId: inbox.id }),
        },
        {
            label: "Pause scanning",
            icon: Pause,
            onPress: () => requestPause(inbox),
        },
    ];
    const resumeAction = {
        label: "Resume scanning",
        icon: Play,
        onPress: () => requestResume(inbox),
    };
    const actions = [
        ...(isScannable(inbox) ? scanActions : []),
        ...(inbox.status === "paused" ? [resumeAction] : []),
        {
            label: "Reconnect",
            icon: KeyRound,
            onPress: () => reconnectInbox(inbox),
        },
        {
            label: "Remove",
            icon: Trash,
            isDestructive: true,
            onPress: removalSheet.open,
        },
    ];

    return (
        <>
            <ActionSheet
                {...sheetProps}
                title={`${getServiceName(inbox)} inbox`}
                message={<EmailAddress address={inbox.address} />}
                actions={actions.map(action => ({
                    ...action,
                    detail: isOffline && "Needs connection",
                }))}
            />
            {removalSheet.props.isOpen && (
                <RemoveInboxSheet
                    inbox={inbox}
                    onConfirm={deleteOrders =>
                        requestRemoval({ id: inbox.id, deleteOrders })
                    }
                    onClose={removalSheet.props.onClose}
                />
            )}
        </>
    );
};

export default InboxActions;
