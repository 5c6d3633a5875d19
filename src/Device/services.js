import { billing } from "./billing";
import { clipboard } from "./clipboard";
import { openConnection } from "./connection";
import DatePicker from "./DatePicker";
import { fileSharing } from "./fileSharing";
import { haptics } from "./haptics";
import { network } from "./network";
import { preferenceStorage, secureStorage } from "./storage";
import { systemBrowser } from "./systemBrowser";
import { viewCapture } from "./viewCapture";

export const deviceServices = {
    billing,
    clipboard,
    DatePicker,
    fileSharing,
    haptics,
    network,
    openConnection,
    preferenceStorage,
    secureStorage,
    systemBrowser,
    viewCapture,
};
