/** Downloads the files that the phone would hand to the share sheet. */
export const fileSharing = {
    async shareFiles({ mimeType, files }) {
        for (const { name, content, encoding } of files) {
            const link = document.createElement("a");
            link.download = name;
            link.href =
                encoding === "base64"
                    ? `data:${mimeType};base64,${content}`
                    : URL.createObjectURL(
                          new Blob([content], { type: mimeType }),
                      );
            link.click();
        }
    },
};
