import { useMutation } from "@tanstack/react-query";
import { showError } from "../Components/toasts";
import { useServices } from "../Config/services";

/**
 * Returns a function that calls `sendRequest(apiClient, variables)` and then syncs, so that the
 * local database holds the result. It rejects on failure, as FormScreen's `onSubmit` expects.
 */
export function useApiRequest(sendRequest) {
    const { apiClient, syncEngine } = useServices();
    return async variables => {
        const result = await sendRequest(apiClient, variables);
        await syncEngine?.synchronize();
        return result;
    };
}

/** useApiRequest as a react-query mutation. It shows each failure unless `isErrorHandled(error)`. */
export function useApiMutation(
    sendRequest,
    { onSuccess, isErrorHandled } = {},
) {
    const mutation = useMutation({
        mutationFn: useApiRequest(sendRequest),
        onSuccess,
        onError(error, variables) {
            if (!isErrorHandled?.(error)) {
                showError(error, () => mutation.mutate(variables));
            }
        },
    });
    return mutation;
}
