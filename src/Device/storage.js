import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import * as Keychain from "react-native-keychain";

export const preferenceStorage = createAsyncStorage("flipcrate");

// iOS keeps Keychain entries after an uninstall. A marker tells this installation's from those.
const getMarkerKey = key => `isInKeychain.${key}`;

export const secureStorage = {
    async getItem(key) {
        if (!(await preferenceStorage.getItem(getMarkerKey(key)))) {
            return null;
        }
        const entry = await Keychain.getGenericPassword({ service: key });
        return entry ? entry.password : null;
    },
    async setItem(key, value) {
        await Keychain.setGenericPassword(key, value, {
            service: key,
            // Background fetch reads the session while the phone is locked.
            accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
        await preferenceStorage.setItem(getMarkerKey(key), "true");
    },
};
