import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";

/** The IDs that the user has selected in a list. Android's back button ends the selection. */
export function useSelection() {
    const [selectedIds, setSelectedIds] = useState(null);
    const isActive = selectedIds !== null;

    useFocusEffect(
        useCallback(() => {
            const subscription = isActive
                ? BackHandler.addEventListener("hardwareBackPress", () => {
                      setSelectedIds(null);
                      return true;
                  })
                : null;
            return () => subscription?.remove();
        }, [isActive]),
    );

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
        endSelection: () => setSelectedIds(null),
    };
}
