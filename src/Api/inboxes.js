/** @import { LinkImapInboxRequest } from "./schema" */
import { endpoints } from "./endpoints";

/** @param {LinkImapInboxRequest} connection */
export async function linkImapInbox(apiClient, connection) {
    await apiClient.post(endpoints.inboxes, connection);
}

/** `since` is the first day of older mail to read too. */
export async function scanInbox(apiClient, { id, since }) {
    await apiClient.post(endpoints.inboxAction(id, "scan"), { since });
}

export async function scanOlderMail(apiClient, { inboxIds, since }) {
    for (const id of inboxIds) {
        await scanInbox(apiClient, { id, since });
    }
}

export async function scanAllInboxes(apiClient) {
    await apiClient.post(endpoints.inboxesScan);
}

export async function pauseInbox(apiClient, { id }) {
    await apiClient.post(endpoints.inboxAction(id, "pause"));
}

export async function resumeInbox(apiClient, { id }) {
    await apiClient.post(endpoints.inboxAction(id, "resume"));
}

export async function removeInbox(apiClient, { id, deleteOrders }) {
    await apiClient.delete(endpoints.inbox(id), { params: { deleteOrders } });
}
