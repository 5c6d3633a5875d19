import StatusPill from "../../Components/StatusPill";
import { useLocalQuery } from "../../Database/hooks";
import { listFailedInboxes } from "../../Database/inboxes";

const InboxesMenuBadge = () => {
    const failedInbox = useLocalQuery(["failedInboxes"], listFailedInboxes)
        .data?.[0];
    if (!failedInbox) {
        return null;
    }
    const label =
        failedInbox.status === "revoked" ? "Reconnect" : "Scan failed";
    return <StatusPill tone="danger" label={label} />;
};

export default InboxesMenuBadge;
