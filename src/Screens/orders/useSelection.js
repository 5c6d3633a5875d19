import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useBackButton } from "../../Components/useBackButton";

/** The IDs that the user has selected in a list. Android's back button ends the selection. */
export function useSelection() {
    const [selectedIds, setSelectedIds] = useState(null);
    const isActive = selectedIds !== null;

    const endSelection = () => setSelectedIds(null);

    useBackButton(endSelection, useIsFocused() && isActive);

    const toggleId = id =>
        setSelectedIds(ids =>
            ids?.includes(id)
                ? ids.filter(otherId => otherId !== id)
                : [...(ids ?? []), id],
        );

    return {
        isActive,
        ids: selectedIds ?? [],
        selectIds: setSelectedIds,
        toggleId,
        endSelection,
    };
}
