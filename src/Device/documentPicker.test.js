import { keepLocalCopy, pick } from "@react-native-documents/picker";

import { documentPicker } from "./documentPicker";

jest.mock("@react-native-documents/picker", () => ({
    errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    keepLocalCopy: jest.fn(async ({ files: [{ uri }] }) => [
        { status: "success", localUri: `copy of ${uri}` },
    ]),
    pick: jest.fn(),
    types: { pdf: "application/pdf" },
}));

jest.mock("./temporaryFiles", () => ({
    moveToTemporaryFile: async ({ uri }) => `temporary ${uri}`,
}));

test.each([
    ["ebay.pdf", "ebay.pdf"],
    [null, "label.pdf"],
])("a file with name=%s is uploaded as %s", async (name, expectedName) => {
    pick.mockResolvedValue([{ uri: "content://downloads/7", name, size: 120 }]);

    expect(await documentPicker.pickPdf()).toEqual({
        name: expectedName,
        size: 120,
        formPart: {
            uri: "temporary copy of content://downloads/7",
            name: expectedName,
            type: "application/pdf",
        },
    });
});

test("a failed copy rejects", async () => {
    pick.mockResolvedValue([{ uri: "content://downloads/7" }]);
    keepLocalCopy.mockResolvedValueOnce([
        { status: "error", copyError: "ENOSPC" },
    ]);

    await expect(documentPicker.pickPdf()).rejects.toThrow("copyError=ENOSPC");
});

test("canceling resolves to null", async () => {
    pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

    expect(await documentPicker.pickPdf()).toBeNull();
});

test("any other failure rejects", async () => {
    pick.mockRejectedValue({ code: "NULL_PRESENTER" });

    await expect(documentPicker.pickPdf()).rejects.toEqual({
        code: "NULL_PRESENTER",
    });
});
