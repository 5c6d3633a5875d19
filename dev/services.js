import { useControls } from "./controls";
import { createFakeBilling } from "./standIns/billing";
import { camera } from "./standIns/camera";
import { clipboard } from "./standIns/clipboard";
import { openConnection } from "./standIns/connection";
import DatePicker from "./standIns/DatePicker";
import { documentPicker } from "./standIns/documentPicker";
import { fileSharing } from "./standIns/fileSharing";
import { network } from "./standIns/network";
import PdfViewer from "./standIns/PdfViewer";
import { push } from "./standIns/push";
import { systemBrowser } from "./standIns/systemBrowser";
import { viewCapture } from "./standIns/viewCapture";

const apiPort =
    new URLSearchParams(window.location.search).get("apiPort") ?? 8000;

export const previewServices = {
    apiUrl: `http://127.0.0.1:${Number(apiPort)}`,
    billing: createFakeBilling({
        storage: localStorage,
        getPurchaseStatus: () => useControls.getState().purchaseStatus,
    }),
    camera,
    clipboard,
    DatePicker,
    deleteTemporaryFiles: async () => {},
    documentPicker,
    fileSharing,
    haptics: { signalSuccess() {} },
    network,
    openConnection,
    PdfViewer,
    preferenceStorage: localStorage,
    push,
    secureStorage: localStorage,
    systemBrowser,
    viewCapture,
};
