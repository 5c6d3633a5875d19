import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Gives Android's back button to `onBack` while `isEnabled`. The hook enabled last receives it. */
export function useBackButton(onBack, isEnabled = true) {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (isEnabled) {
            const subscription = BackHandler.addEventListener(
                "hardwareBackPress",
                () => {
                    handleBack();
                    return true;
                },
            );
            return () => subscription.remove();
        }
    }, [isEnabled]);
}
