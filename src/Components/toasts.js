import Toast from "react-native-toast-message";
import { ApiError } from "../Api/errors";
import { openRoute } from "../Routes/navigation";

const ACTION_VISIBILITY_MS = 8000;

/** `action` is { label, onPress }. */
export function showToast(message, { type = "success", action } = {}) {
    Toast.show({
        type,
        text1: message,
        props: { action },
        visibilityTime: action && ACTION_VISIBILITY_MS,
    });
}

/** Tells the user why an action failed, and offers `retry` where it could succeed. */
export function showError(error, retry) {
    if (!(error instanceof ApiError)) {
        console.error(error);
        showToast("That didn’t work. Try again.", { type: "error" });
    } else if (error.code === "plan_limit") {
        openRoute("Plan", { reason: error.message });
    } else if (error.isTransient && retry) {
        showToast(error.message, {
            type: "error",
            action: { label: "Retry", onPress: retry },
        });
    } else {
        showToast(error.message, { type: "error" });
    }
}
