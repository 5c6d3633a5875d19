import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Runs `callback(directory)`, then deletes the directory. */
export async function withTemporaryDirectory(callback) {
    const directory = await mkdtemp(join(tmpdir(), "flipcrate-"));
    try {
        return await callback(directory);
    } finally {
        await rm(directory, { recursive: true });
    }
}
