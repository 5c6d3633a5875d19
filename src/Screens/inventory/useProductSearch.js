import { useState } from "react";
import { useDebounce } from "use-debounce";
import { usePagedQuery } from "../../Database/hooks";
import { searchProducts } from "../../Database/products";

const SEARCH_DELAY_MS = 150;

/** Returns the paged products that match `criteria` and the text of a SearchField with `fieldProps`. */
export function useProductSearch(criteria) {
    const [typedText, setTypedText] = useState("");
    const [searchText] = useDebounce(typedText.trim(), SEARCH_DELAY_MS);
    const query = usePagedQuery(
        ["products", criteria, searchText],
        (database, lastProduct) =>
            searchProducts(database, { ...criteria, searchText }, lastProduct),
    );
    return {
        query,
        isSearching: searchText !== "",
        clearText: () => setTypedText(""),
        fieldProps: {
            label: "Search inventory",
            placeholder: "Item, size or barcode",
            value: typedText,
            onChangeText: setTypedText,
        },
    };
}
