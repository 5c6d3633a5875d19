import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { maskFreeText } from "../Domain/masking";
import { useIsMasked } from "./privacy/useMasking";

/** Has VoiceOver read `message`, because iOS ignores aria-live. */
export function useAnnouncement(message) {
    const spokenText = useIsMasked() ? maskFreeText(message) : message;

    useEffect(() => {
        if (Platform.OS === "ios") {
            AccessibilityInfo.announceForAccessibilityWithOptions(spokenText, {
                queue: true,
            });
        }
    }, [spokenText]);
}
