import { AppState } from "react-native";

/** Calls `onForeground` whenever the app becomes active. Returns an unsubscribe function. */
export function subscribeToForeground(onForeground) {
    const subscription = AppState.addEventListener("change", appState => {
        if (appState === "active") {
            onForeground();
        }
    });
    return () => subscription.remove();
}
