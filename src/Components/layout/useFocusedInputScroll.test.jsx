import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, TextInput } from "react-native";
import { useFocusedInputScroll } from "./useFocusedInputScroll";

/** Opens the keyboard for a 48-point input, and returns the view's `scrollTo`. */
function openKeyboard({ inputTop, viewportHeight }) {
    const scrollTo = jest.fn();
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (ancestor, onSuccess) => onSuccess(0, inputTop, 300, 48),
    });
    const { result } = renderHook(useFocusedInputScroll);
    result.current.ref.current = { scrollTo, getInnerViewRef: jest.fn() };

    act(() => {
        DeviceEventEmitter.emit("keyboardWillShow", {});
        result.current.onLayout({
            nativeEvent: { layout: { height: viewportHeight } },
        });
    });
    return scrollTo;
}

test("an input that the keyboard covers scrolls into view", () => {
    const scrollTo = openKeyboard({ inputTop: 400, viewportHeight: 200 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 328 });
});

test("a very short viewport still shows the input's label", () => {
    const scrollTo = openKeyboard({ inputTop: 400, viewportHeight: 90 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 368 });
});

test("a visible input does not scroll", () => {
    const scrollTo = openKeyboard({ inputTop: 40, viewportHeight: 200 });

    expect(scrollTo).not.toHaveBeenCalled();
});
