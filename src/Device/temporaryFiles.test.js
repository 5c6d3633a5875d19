import { exists, unlink } from "@dr.pogodin/react-native-fs";
import {
    deleteTemporaryFiles,
    moveToTemporaryFile,
    writeTemporaryFile,
} from "./temporaryFiles";

jest.mock("@dr.pogodin/react-native-fs", () => ({
    CachesDirectoryPath: "/cache",
    exists: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
}));

beforeEach(() => unlink.mockClear());

test.each([
    ["written", writeTemporaryFile],
    ["moved", moveToTemporaryFile],
])(
    "a %s file is inside the directory that is deleted",
    async (description, createFile) => {
        exists.mockResolvedValue(true);
        const uri = await createFile({ name: "label.pdf" });

        await deleteTemporaryFiles();

        expect(uri).toMatch(
            /^file:\/\/\/cache\/documents\/[\w-]+\/label\.pdf$/,
        );
        expect(unlink).toHaveBeenCalledWith("/cache/documents");
    },
);

test("nothing is deleted before the first file exists", async () => {
    exists.mockResolvedValue(false);

    await deleteTemporaryFiles();

    expect(unlink).not.toHaveBeenCalled();
});
