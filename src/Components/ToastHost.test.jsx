import { act, render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { usePreferencesStore } from "../stores/preferencesStore";
import ToastHost from "./ToastHost";
import { showToast } from "./toasts";

test.each([
    [false, "Refunded $64.79"],
    [true, "Refunded •••"],
])("with isMasked=%s, VoiceOver reads a toast as %s", (isMasked, expected) => {
    jest.useFakeTimers();
    usePreferencesStore.setState({ isMasked });
    render(<ToastHost />);

    act(() => showToast("Refunded $64.79"));

    expect(
        AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(expected, { queue: true });
});
