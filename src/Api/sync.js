// These calls name their team, because a sync can outlast a switch to another team.
/** @import { MutationResult, Page } from "./schema" */
import { TEAM_HEADER } from "./client";
import { endpoints } from "./endpoints";

/** @returns {Promise<Page>} */
export async function fetchPage(apiClient, { teamId, cursor }) {
    const response = await apiClient.get(endpoints.sync, {
        params: { since: cursor },
        headers: { [TEAM_HEADER]: teamId },
    });
    return response.data;
}

/** @returns {Promise<MutationResult[]>} */
export async function sendMutations(apiClient, { teamId, mutations }) {
    const body = {
        mutations: mutations.map(
            ({ id, entity, entityId, action, changedFields }) => ({
                id,
                entity,
                entityId,
                action,
                changedFields,
            }),
        ),
    };
    const response = await apiClient.post(endpoints.sync, body, {
        headers: { [TEAM_HEADER]: teamId },
    });
    return response.data.results;
}
