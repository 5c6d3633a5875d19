import { errorCodes, pick, types } from "@react-native-documents/picker";

export const documentPicker = {
    /**
     * Resolves to null if the user cancels. `size` is in bytes, or null if unknown, and
     * `formPart` is the value to append to a FormData.
     * @returns {Promise<{name: string, size: number | null, formPart: object} | null>}
     */
    async pickPdf() {
        try {
            const [file] = await pick({ type: types.pdf });
            const name = file.name ?? "label.pdf";
            return {
                name,
                size: file.size,
                formPart: { uri: file.uri, name, type: "application/pdf" },
            };
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    },
};
