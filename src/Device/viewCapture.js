import { captureRef } from "react-native-view-shot";

export const viewCapture = {
    /** Resolves to a base64 PNG of the view that `viewRef` holds. */
    capturePng: viewRef =>
        captureRef(viewRef, { format: "png", result: "base64" }),
};
