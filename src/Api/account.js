/** @import { User } from "./schema" */
import { endpoints } from "./endpoints";

/** @returns {Promise<User>} */
export async function renameUser(apiClient, { displayName }) {
    return (await apiClient.patch(endpoints.currentUser, { displayName })).data;
}

export async function deleteAccount(apiClient) {
    await apiClient.delete(endpoints.currentUser);
}

/** @returns {Promise<User>} */
export async function createOwnTeam(apiClient, { timeZone }) {
    return (await apiClient.post(endpoints.ownTeam, { timeZone })).data;
}

/** @returns {Promise<User>} */
export async function acceptInvitation(apiClient, id) {
    return (await apiClient.post(endpoints.invitationAcceptance(id))).data;
}

/**
 * Leaves a team, or declines its invitation.
 * @returns {Promise<User>}
 */
export async function endMembership(apiClient, id) {
    return (await apiClient.delete(endpoints.membership(id))).data;
}
