import { useRef, useState } from "react";
import { useServices } from "../../Config/services";
import {
    createReadHistory,
    isProductCode,
    isRoutingCode,
    normalizeCode,
} from "../../Domain/barcodes";

/** Returns a frame's useful codes, longest first, since that is a label's tracking number. */
function selectCodes(texts, isReceiving) {
    return texts
        .map(normalizeCode)
        .filter(code => code && !isRoutingCode(code))
        .filter(code => !(isReceiving && isProductCode(code)))
        .sort((first, second) => second.length - first.length);
}

/** Turns the camera's frames into one read per label. A lookup pauses reading until `scanNext`. */
export function useCameraReads(receiving) {
    const { haptics } = useServices();
    const [lookupHistory] = useState(createReadHistory);
    const [receivingHistory] = useState(createReadHistory);
    const [lookupCodes, setLookupCodes] = useState(null);
    // The next frame can arrive before React has rendered `lookupCodes`.
    const isPausedRef = useRef(false);

    const readFrame = texts => {
        const history = receiving ? receivingHistory : lookupHistory;
        const codes = history.selectNewCodes(
            selectCodes(texts, Boolean(receiving)),
        );
        if (codes.length === 0 || isPausedRef.current) {
            return;
        }
        history.recordCodes(codes);
        haptics.signalSuccess();
        if (receiving) {
            receiving.receiveCodes(codes);
        } else {
            isPausedRef.current = true;
            setLookupCodes(codes);
        }
    };

    const scanNext = () => {
        isPausedRef.current = false;
        setLookupCodes(null);
    };

    return { lookupCodes, readFrame, scanNext };
}
