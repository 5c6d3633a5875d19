/** @import { Member, Team } from "./schema" */
import { endpoints } from "./endpoints";

/** @returns {Promise<Team>} */
export async function updateTeam(apiClient, fields) {
    return (await apiClient.patch(endpoints.team, fields)).data;
}

/** @returns {Promise<Member>} */
export async function inviteMember(apiClient, { email, role }) {
    return (await apiClient.post(endpoints.members, { email, role })).data;
}

/** @returns {Promise<Member>} */
export async function changeMemberRole(apiClient, { id, role }) {
    return (await apiClient.patch(endpoints.member(id), { role })).data;
}

export async function removeMember(apiClient, id) {
    await apiClient.delete(endpoints.member(id));
}
