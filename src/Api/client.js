import axios from "axios";
import { endpoints } from "./endpoints";
import { createApiError } from "./errors";

export const TEAM_HEADER = "X-Team-Id";

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Creates the axios client, which rejects with ApiError.
 * `getSession` returns the session store's state; a refused refresh calls its setTokens(null).
 */
export function createApiClient({ apiUrl, httpAdapter, getSession }) {
    const client = axios.create({
        baseURL: apiUrl,
        adapter: httpAdapter,
        timeout: REQUEST_TIMEOUT_MS,
    });
    let pendingRefresh = null;

    async function refreshTokens() {
        const { refreshToken } = getSession().tokens;
        let tokens = null;
        try {
            tokens = (
                await client.post(endpoints.refreshTokens, { refreshToken })
            ).data;
        } catch (error) {
            if (error.status !== 401) {
                throw error;
            }
            if (error.code === "account_deleted") {
                getSession().endSession();
            }
        }
        // The user may have signed out during the request.
        if (getSession().tokens?.refreshToken === refreshToken) {
            getSession().setTokens(tokens);
        }
    }

    async function retryAfterRefresh(request) {
        // A refresh token works once, so concurrent requests share one refresh.
        pendingRefresh ??= refreshTokens().finally(() => {
            pendingRefresh = null;
        });
        await pendingRefresh;
        return client.request({ ...request, isRetry: true });
    }

    client.interceptors.request.use(request => {
        const { tokens, teamId } = getSession();
        request.headers.setAuthorization(
            tokens && `Bearer ${tokens.accessToken}`,
        );
        request.headers.set(
            TEAM_HEADER,
            request.headers.get(TEAM_HEADER) ?? teamId,
        );
        return request;
    });

    client.interceptors.response.use(null, error => {
        const canRefresh =
            error.response?.status === 401 &&
            getSession().tokens &&
            error.config.url !== endpoints.refreshTokens &&
            !error.config.isRetry;
        if (canRefresh) {
            return retryAfterRefresh(error.config);
        }
        throw createApiError(error);
    });

    return client;
}
