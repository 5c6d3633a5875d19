import { completeInboxFlow, startInboxFlow } from "../../Api/oauth";
import { useConsent } from "../../Api/useConsent";
import { showToast } from "../../Components/toasts";
import { OAUTH_PROVIDERS } from "../../Domain/inboxes";
import { openRoute } from "../../Routes/navigation";

/** `reconnectInbox(inbox)` asks the owner for a new app password, or for consent again. */
export function useReconnectInbox() {
    const { requestConsent, isPending } = useConsent({
        startFlow: startInboxFlow,
        completeFlow: completeInboxFlow,
        onSuccess: () => showToast("Inbox reconnected"),
    });

    function reconnectInbox(inbox) {
        if (inbox.imapHost) {
            openRoute("ImapForm", { inbox });
        } else {
            requestConsent({
                provider: OAUTH_PROVIDERS[inbox.provider],
                inboxId: inbox.id,
            });
        }
    }

    return { reconnectInbox, isPending };
}
