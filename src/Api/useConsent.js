import { useState } from "react";
import { showError } from "../Components/toasts";
import { useServices } from "../Config/services";
import { useApiRequest } from "./hooks";

/**
 * Runs `startFlow`, the provider's page in the system browser, then `completeFlow`. Both requests
 * receive the argument of `requestConsent`. It shows each failure unless `isErrorHandled(error)`.
 * `isPending` is false while the browser is open, because the user may never finish there.
 */
export function useConsent({
    startFlow,
    completeFlow,
    onSuccess,
    isErrorHandled,
}) {
    const { apiClient, systemBrowser } = useServices();
    const sendCompletion = useApiRequest(completeFlow);
    const [status, setStatus] = useState({ isPending: false, error: null });

    async function trackRequest(request) {
        setStatus({ isPending: true, error: null });
        const result = await request;
        setStatus({ isPending: false, error: null });
        return result;
    }

    async function runFlow(variables) {
        const { authorizationUrl, flowSecret } = await trackRequest(
            startFlow(apiClient, variables),
        );
        const deepLink = await systemBrowser.openConsentPage(authorizationUrl);
        if (deepLink) {
            const returnCode = new URL(deepLink).searchParams.get("returnCode");
            const completion = { ...variables, flowSecret, returnCode };
            onSuccess(await trackRequest(sendCompletion(completion)));
        }
    }

    function requestConsent(variables) {
        runFlow(variables).catch(error => {
            setStatus({ isPending: false, error });
            if (!isErrorHandled?.(error)) {
                // A flow redeems once, so a retry starts a new one.
                showError(error, () => requestConsent(variables));
            }
        });
    }

    return { ...status, requestConsent };
}
