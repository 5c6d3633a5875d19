import { useEffect, useState } from "react";
import { AppState, Linking, StyleSheet } from "react-native";
import {
    Camera,
    useCameraDevice,
    useCodeScanner,
} from "react-native-vision-camera";

// A label's two-dimensional codes hold addresses and links, so only linear ones are read.
const CODE_TYPES = ["code-128", "code-39", "ean-13", "ean-8", "upc-a"];

function useIsForeground() {
    const [appState, setAppState] = useState(AppState.currentState);
    useEffect(() => {
        const subscription = AppState.addEventListener("change", setAppState);
        return () => subscription.remove();
    }, []);
    return appState !== "background";
}

/** Fills its parent. `onRead(texts)` receives the barcodes of every frame that has any. */
const Preview = ({ isActive, isTorchOn, onRead, onError }) => {
    const device = useCameraDevice("back");
    const isForeground = useIsForeground();
    const codeScanner = useCodeScanner({
        codeTypes: CODE_TYPES,
        onCodeScanned: codes => onRead(codes.flatMap(code => code.value ?? [])),
    });
    return (
        device && (
            <Camera
                device={device}
                isActive={isActive && isForeground}
                torch={isTorchOn && device.hasTorch ? "on" : "off"}
                codeScanner={codeScanner}
                enableZoomGesture
                onError={onError}
                style={StyleSheet.absoluteFill}
            />
        )
    );
};

/** Returns "granted", "denied" or, on a device without a back camera, "unavailable". */
function getAccess() {
    if (
        !Camera.getAvailableCameraDevices().some(
            ({ position }) => position === "back",
        )
    ) {
        return "unavailable";
    }
    return Camera.getCameraPermissionStatus() === "granted"
        ? "granted"
        : "denied";
}

/** Shows the permission prompt, if the phone still offers it, and resolves to getAccess(). */
async function requestAccess() {
    if (getAccess() === "denied") {
        await Camera.requestCameraPermission();
    }
    return getAccess();
}

export const camera = {
    getAccess,
    requestAccess,
    openSettings: () => Linking.openSettings(),
    Preview,
};
