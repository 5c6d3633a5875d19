// Screens read and write the local database through these hooks. Any write reloads every query.
import { useIsFocused } from "@react-navigation/native";
import {
    keepPreviousData,
    useInfiniteQuery,
    useMutation,
    useQuery,
} from "@tanstack/react-query";
import { showError } from "../Components/toasts";
import { useServices } from "../Config/services";
import { useSyncStore } from "../stores/syncStore";
import { PAGE_SIZE } from "./rows";

export const LOCAL_QUERY_KEY = "local";

const flattenPages = data => data.pages.flat();

/** Runs `readData(database)`. A screen in the background reloads when it is shown again. */
export function useLocalQuery(queryKey, readData, options) {
    const { database } = useServices();
    return useQuery({
        queryKey: [LOCAL_QUERY_KEY, ...queryKey],
        queryFn: () => readData(database),
        subscribed: useIsFocused(),
        staleTime: Infinity,
        ...options,
    });
}

/** useLocalQuery for sums, which would be wrong until the last page of a sync has arrived. */
export function useTotalsQuery(queryKey, readData, options) {
    const isComplete = useSyncStore(state => state.isComplete);
    return useLocalQuery(queryKey, readData, {
        enabled: isComplete,
        ...options,
    });
}

/**
 * Runs `readPage(database, lastRow)`, which returns up to PAGE_SIZE rows after `lastRow`, or the
 * first ones for null. `data` holds the rows of all loaded pages.
 */
export function usePagedQuery(queryKey, readPage) {
    const { database } = useServices();
    return useInfiniteQuery({
        queryKey: [LOCAL_QUERY_KEY, ...queryKey],
        queryFn: ({ pageParam }) => readPage(database, pageParam),
        initialPageParam: null,
        getNextPageParam: rows => rows[PAGE_SIZE - 1],
        select: flattenPages,
        placeholderData: keepPreviousData,
        subscribed: useIsFocused(),
        staleTime: Infinity,
    });
}

/**
 * Returns a function that runs `writeData(transaction, variables)` and starts a sync.
 * It rejects on failure, as FormScreen's `onSubmit` expects.
 */
export function useLocalWrite(writeData) {
    const { syncEngine } = useServices();
    return variables =>
        syncEngine.runEdit(transaction => writeData(transaction, variables));
}

/** useLocalWrite as a react-query mutation that shows its failures. */
export function useLocalMutation(writeData, { onSuccess } = {}) {
    return useMutation({
        mutationFn: useLocalWrite(writeData),
        onSuccess,
        onError: error => showError(error),
    });
}
