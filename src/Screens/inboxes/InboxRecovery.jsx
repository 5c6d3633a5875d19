import Crown from "lucide-react-native/icons/crown";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useApiMutation } from "../../Api/hooks";
import { scanInbox } from "../../Api/inboxes";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import FreeText from "../../Components/privacy/FreeText";
import { openRoute } from "../../Routes/navigation";
import { useIsOffline } from "../../stores/syncStore";
import { useReconnectInbox } from "./useReconnectInbox";

const RecoveryButton = ({ label, ...buttonProps }) => {
    const isOffline = useIsOffline();
    return (
        <Button
            isCompact
            variant="destructive"
            icon={RefreshCw}
            label={isOffline ? "Needs connection" : label}
            isDisabled={isOffline}
            {...buttonProps}
        />
    );
};

/** What gets a revoked, failed or over-limit inbox scanning again. */
const InboxRecovery = ({ inbox }) => {
    const { reconnectInbox, isPending: isReconnecting } = useReconnectInbox();
    const rescanning = useApiMutation(scanInbox);

    if (inbox.status === "revoked") {
        return (
            <RecoveryButton
                label="Reconnect to keep scanning"
                isLoading={isReconnecting}
                onPress={() => reconnectInbox(inbox)}
            />
        );
    }
    if (inbox.status === "error") {
        return (
            <>
                <AppText variant="caption" color="danger">
                    <FreeText text={inbox.lastError} />
                </AppText>
                <RecoveryButton
                    label="Try again now"
                    isLoading={rescanning.isPending}
                    onPress={() => rescanning.mutate(inbox)}
                />
            </>
        );
    }
    if (inbox.isPausedByPlan) {
        return (
            <Button
                isCompact
                variant="tonal"
                icon={Crown}
                label="Upgrade to keep scanning"
                onPress={() => openRoute("Plan")}
            />
        );
    }
    return null;
};

export default InboxRecovery;
