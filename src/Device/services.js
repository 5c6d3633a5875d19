import { billing } from "./billing";
import { camera } from "./camera";
import { clipboard } from "./clipboard";
import { openConnection } from "./connection";
import DatePicker from "./DatePicker";
import { documentPicker } from "./documentPicker";
import { fileSharing } from "./fileSharing";
import { haptics } from "./haptics";
import { network } from "./network";
import PdfViewer from "./PdfViewer";
import { createPush } from "./push";
import { preferenceStorage, secureStorage } from "./storage";
import { systemBrowser } from "./systemBrowser";
import { deleteTemporaryFiles } from "./temporaryFiles";
import { viewCapture } from "./viewCapture";

export const deviceServices = {
    billing,
    camera,
    clipboard,
    DatePicker,
    deleteTemporaryFiles,
    documentPicker,
    fileSharing,
    haptics,
    network,
    openConnection,
    PdfViewer,
    preferenceStorage,
    push: createPush(),
    secureStorage,
    systemBrowser,
    viewCapture,
};
