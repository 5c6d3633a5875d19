// Labels and exports hold addresses and amounts, so they share one directory that can be deleted.
import {
    CachesDirectoryPath,
    exists,
    mkdir,
    moveFile,
    unlink,
    writeFile,
} from "@dr.pogodin/react-native-fs";
import { v4 as createUuid } from "uuid";

// Android's file provider exposes only the cache directory.
const ROOT_PATH = `${CachesDirectoryPath}/documents`;

async function createFilePath(name) {
    const directoryPath = `${ROOT_PATH}/${createUuid()}`;
    await mkdir(directoryPath);
    return `${directoryPath}/${name}`;
}

/** Returns the new file's URI. */
export async function writeTemporaryFile({ name, content, encoding }) {
    const path = await createFilePath(name);
    await writeFile(path, content, encoding);
    return `file://${path}`;
}

/** Returns the file's new URI. */
export async function moveToTemporaryFile({ name, uri }) {
    const path = await createFilePath(name);
    await moveFile(uri, path);
    return `file://${path}`;
}

export async function deleteTemporaryFiles() {
    if (await exists(ROOT_PATH)) {
        await unlink(ROOT_PATH);
    }
}
