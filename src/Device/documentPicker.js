import {
    errorCodes,
    keepLocalCopy,
    pick,
    types,
} from "@react-native-documents/picker";
import { moveToTemporaryFile } from "./temporaryFiles";

const DEFAULT_NAME = "label.pdf";

/** iOS can delete a picked file while its form is still open. Returns the URI of a lasting copy. */
async function copyPickedFile({ uri }) {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: DEFAULT_NAME }],
        destination: "cachesDirectory",
    });
    if (copy.status === "error") {
        throw new Error(
            `keepLocalCopy failed with copyError=${copy.copyError}`,
        );
    }
    return moveToTemporaryFile({ name: DEFAULT_NAME, uri: copy.localUri });
}

export const documentPicker = {
    /**
     * Resolves to null if the user cancels. `size` is in bytes, or null if unknown, and
     * `formPart` is the value to append to a FormData.
     * @returns {Promise<{name: string, size: number | null, formPart: object} | null>}
     */
    async pickPdf() {
        try {
            const [file] = await pick({ type: types.pdf });
            const name = file.name ?? DEFAULT_NAME;
            const uri = await copyPickedFile(file);
            return {
                name,
                size: file.size,
                formPart: { uri, name, type: "application/pdf" },
            };
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    },
};
