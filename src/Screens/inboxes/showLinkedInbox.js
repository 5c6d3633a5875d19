import { showToast } from "../../Components/toasts";
import { openRoute } from "../../Routes/navigation";

/** Replaces the linking screens with the inbox list. */
export function showLinkedInbox() {
    openRoute("Home");
    openRoute("Inboxes");
    showToast("Inbox linked");
}
