/** @import { Capabilities, Session, User } from "./schema" */
import { endpoints } from "./endpoints";

export async function sendSignInCode(apiClient, { email }) {
    await apiClient.post(endpoints.sendCode, { email });
}

/** @returns {Promise<Session>} */
export async function verifySignInCode(apiClient, { email, code, timeZone }) {
    return (
        await apiClient.post(endpoints.verifyCode, { email, code, timeZone })
    ).data;
}

export async function revokeRefreshToken(apiClient, refreshToken) {
    await apiClient.post(endpoints.signOut, { refreshToken });
}

/** @returns {Promise<User>} */
export async function fetchCurrentUser(apiClient) {
    return (await apiClient.get(endpoints.currentUser)).data;
}

/** @returns {Promise<Capabilities>} */
export async function fetchCapabilities(apiClient) {
    return (await apiClient.get(endpoints.capabilities)).data;
}
