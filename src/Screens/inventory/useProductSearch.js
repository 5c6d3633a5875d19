import { useState } from "react";
import { useDebouncedSearch } from "../../Components/useDebouncedSearch";
import { usePagedQuery } from "../../Database/hooks";
import { searchProducts } from "../../Database/products";

/** Returns the paged products that match `criteria` and the text of a SearchField with `fieldProps`. */
export function useProductSearch(criteria) {
    const [typedText, setTypedText] = useState("");
    const searchText = useDebouncedSearch(typedText.trim());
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
