// Arranges test data through the server's API and its development endpoints.
import axios from "axios";
import { randomUUID } from "node:crypto";
import { apiUrl } from "./instance";

// Without keep-alive, a request cannot race the server closing an idle connection.
const CLIENT_OPTIONS = { proxy: false, headers: { Connection: "close" } };

export const devClient = axios.create({
    ...CLIENT_OPTIONS,
    baseURL: `${apiUrl}/dev`,
});

export function createEmailAddress() {
    return `jordan+${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the mail that the server sent to `recipient`, newest first. */
export async function listSentEmails(recipient) {
    return (await devClient.get("/sent-emails", { params: { recipient } })).data
        .emails;
}

/** Acts on the server as the user of `session`, like a second phone. */
export function createAccount(session, baseURL = apiUrl) {
    const { email, memberships } = session.user;
    const teamId = memberships[0].team.id;
    const apiClient = axios.create({
        ...CLIENT_OPTIONS,
        baseURL,
        headers: {
            ...CLIENT_OPTIONS.headers,
            Authorization: `Bearer ${session.tokens.accessToken}`,
            "X-Team-Id": teamId,
        },
    });

    /** Returns the resulting row. */
    async function pushMutation(entity, action, entityId, changedFields) {
        const mutations = [
            { id: randomUUID(), entity, action, entityId, changedFields },
        ];
        const [{ error, row }] = (await apiClient.post("/sync", { mutations }))
            .data.results;
        if (error) {
            throw new Error(
                `${action} on entity=${entity} was rejected: ${JSON.stringify(error)}`,
            );
        }
        return row;
    }

    return {
        email,
        teamId,
        apiClient,
        pushMutation,
        createRow: (entity, fields) =>
            pushMutation(entity, "create", randomUUID(), fields),
        listRows: async entity =>
            (await apiClient.get("/sync")).data.changes[entity] ?? [],

        /** Links the fake mailbox of the account's own address. */
        linkInbox: () =>
            apiClient.post("/inboxes", {
                provider: "imap",
                address: email,
                imapHost: "imap.example.com",
                imapPort: 993,
                password: "app-password",
            }),

        /** Delivers a FakeEmail (server/dev/mail/compose.py) to that mailbox. */
        deliverEmail: (fakeEmail, { scan = true } = {}) =>
            apiClient.post(`/dev/mailboxes/${email}/emails`, fakeEmail, {
                params: { scan },
            }),
    };
}
