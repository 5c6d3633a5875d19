import { useEffect, useState } from "react";
import SegmentedControl from "../../Components/SegmentedControl";
import { useServices } from "../../Config/services";
import { useRole } from "../../Config/team";
import { subscribeToForeground } from "../../Sync/foreground";
import CameraScanner from "./CameraScanner";
import ManualEntry from "./ManualEntry";
import { useReceiving } from "./useReceiving";

const MODE_OPTIONS = [
    { value: "identify", label: "Identify" },
    { value: "receive", label: "Receive" },
];

const ScannerScreen = () => {
    const { camera } = useServices();
    const role = useRole();
    const receiving = useReceiving();
    const [mode, setMode] = useState("identify");
    const [isTyping, setIsTyping] = useState(false);
    // Null while the permission prompt is open.
    const [access, setAccess] = useState(null);

    useEffect(() => {
        camera.requestAccess().then(setAccess, () => setAccess("unavailable"));
        return subscribeToForeground(() => setAccess(camera.getAccess()));
    }, [camera]);

    const modeProps = {
        receiving: mode === "receive" ? receiving : null,
        // A packer cannot change packages.
        modeSwitch: role !== "packer" && (
            <SegmentedControl
                options={MODE_OPTIONS}
                value={mode}
                onChange={setMode}
            />
        ),
    };

    if (access !== null && (isTyping || access !== "granted")) {
        return (
            <ManualEntry
                {...modeProps}
                access={access}
                onUseCamera={() => setIsTyping(false)}
            />
        );
    }
    return (
        <CameraScanner
            {...modeProps}
            isReady={access === "granted"}
            onType={() => setIsTyping(true)}
            onError={() => setAccess("unavailable")}
        />
    );
};

export default ScannerScreen;
