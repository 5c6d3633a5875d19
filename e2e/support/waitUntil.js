import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 150_000;

/** Polls `isDone()`. `description` names the awaited state in the timeout's error. */
export async function waitUntil(description, isDone) {
    const deadline = Date.now() + TIMEOUT_MS;
    while (!(await isDone())) {
        if (Date.now() > deadline) {
            throw new Error(
                `Timed out after ${TIMEOUT_MS} ms waiting until ${description}`,
            );
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
