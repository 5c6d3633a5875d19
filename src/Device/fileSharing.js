import Share from "react-native-share";
import { writeTemporaryFile } from "./temporaryFiles";

export const fileSharing = {
    /**
     * Opens the share sheet with `files`, which all have `mimeType`.
     * @param {{mimeType: string, files: {name: string, content: string, encoding: "utf8" | "base64"}[]}} options
     */
    async shareFiles({ mimeType, files }) {
        const urls = await Promise.all(files.map(writeTemporaryFile));
        await Share.open({ urls, type: mimeType, failOnCancel: false });
    },
};
