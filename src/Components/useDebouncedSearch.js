import { useDebounce } from "use-debounce";

const SEARCH_DELAY_MS = 150;

/** Returns `typedText` as it was when the user last paused. */
export function useDebouncedSearch(typedText) {
    const [searchText] = useDebounce(typedText, SEARCH_DELAY_MS);
    return searchText;
}
