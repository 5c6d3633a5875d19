/** @import { Team } from "./schema" */
import { endpoints } from "./endpoints";

/** @returns {Promise<Team>} */
export async function verifyReceipt(apiClient, receipt) {
    return (await apiClient.post(endpoints.verifyReceipt, { receipt })).data;
}
