/** @import { Session, SignInResult, StartedFlow } from "./schema" */
import { endpoints } from "./endpoints";

/**
 * `inboxId` names an inbox to reconnect.
 * @returns {Promise<StartedFlow>}
 */
export async function startInboxFlow(apiClient, { provider, inboxId }) {
    const body = { provider, inboxId };
    return (await apiClient.post(endpoints.oauthInbox("start"), body)).data;
}

export async function completeInboxFlow(apiClient, { flowSecret, returnCode }) {
    const body = { flowSecret, returnCode };
    await apiClient.post(endpoints.oauthInbox("complete"), body);
}

/** @returns {Promise<StartedFlow>} */
export async function startSignInFlow(apiClient, { provider }) {
    const body = { provider };
    return (await apiClient.post(endpoints.oauthSignIn("start"), body)).data;
}

/** @returns {Promise<SignInResult>} */
export async function completeSignInFlow(
    apiClient,
    { flowSecret, returnCode, timeZone },
) {
    const body = { flowSecret, returnCode, timeZone };
    return (await apiClient.post(endpoints.oauthSignIn("complete"), body)).data;
}

/** @returns {Promise<Session>} */
export async function verifyIdentity(
    apiClient,
    { identityToken, email, code, timeZone },
) {
    const body = { identityToken, email, code, timeZone };
    return (await apiClient.post(endpoints.oauthSignIn("verify"), body)).data;
}
