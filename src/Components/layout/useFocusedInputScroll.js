import { useEffect, useRef, useState } from "react";
import { TextInput } from "react-native";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

// Room for a field's label above its input, and for its error or a button below.
const TOP_MARGIN = 32;
const BOTTOM_MARGIN = 80;

/**
 * Returns the props, including `ref`, of a ScrollView that keeps its focused input in view when the
 * keyboard shrinks it. The platform scrolls on focus, which is before the view has shrunk.
 */
export function useFocusedInputScroll() {
    const scrollRef = useRef(null);
    const offsetRef = useRef(0);
    const [viewportHeight, setViewportHeight] = useState(0);
    const isKeyboardOpen = useIsKeyboardOpen();

    useEffect(() => {
        function revealInput(left, top, width, height) {
            const offset = Math.min(
                top + height + BOTTOM_MARGIN - viewportHeight,
                top - TOP_MARGIN,
            );
            if (offset > offsetRef.current) {
                scrollRef.current.scrollTo({ y: offset });
            }
        }

        if (isKeyboardOpen && viewportHeight > 0) {
            TextInput.State.currentlyFocusedInput()?.measureLayout(
                scrollRef.current.getInnerViewRef(),
                revealInput,
            );
        }
    }, [isKeyboardOpen, viewportHeight]);

    return {
        ref: scrollRef,
        keyboardShouldPersistTaps: "handled",
        scrollEventThrottle: 16,
        onLayout: ({ nativeEvent }) =>
            setViewportHeight(nativeEvent.layout.height),
        onScroll({ nativeEvent }) {
            offsetRef.current = nativeEvent.contentOffset.y;
        },
    };
}
