import { CachesDirectoryPath, writeFile } from "@dr.pogodin/react-native-fs";
import Share from "react-native-share";

export const fileSharing = {
    /**
     * Opens the share sheet with `files`, which all have `mimeType`.
     * @param {{mimeType: string, files: {name: string, content: string, encoding: "utf8" | "base64"}[]}} options
     */
    async shareFiles({ mimeType, files }) {
        const urls = [];
        for (const { name, content, encoding } of files) {
            // Android's file provider exposes only the cache directory.
            const path = `${CachesDirectoryPath}/${name}`;
            await writeFile(path, content, encoding);
            urls.push(`file://${path}`);
        }
        await Share.open({ urls, type: mimeType, failOnCancel: false });
    },
};
