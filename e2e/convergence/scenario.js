// Three devices of one team make random edits over a faulty network, while its inbox is scanned.
// A seed fixes the random choices, but not the timing of the server and its worker.
import { join } from "node:path";
import { addHelper, openDevice, signIn } from "../support/device";
import { createRandom } from "../support/random";
import { createAccount } from "../support/server";
import { withTemporaryDirectory } from "../support/temporaryDirectory";
import { waitUntil } from "../support/waitUntil";
import { openEditor } from "./editor";
import { createFaultyNetwork } from "./faultyNetwork";
import { buildRandomEmail } from "./randomEmails";

const STEP_COUNT = 100;
const STEP_WEIGHTS = { edit: 12, deliverEmail: 3, awaitSync: 4, restart: 1 };
const STEP_NAMES = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
    Array(weight).fill(name),
);

/** Returns the number of emails delivered. */
async function runSteps({ account, editors, random }) {
    const stepsByName = {
        edit: editor => editor.makeRandomEdit(random),
        deliverEmail: () => account.deliverEmail(buildRandomEmail(random)),
        awaitSync: editor => editor.getDevice().synchronize(),
        restart: editor => editor.restartDevice(),
    };
    const names = Array.from({ length: STEP_COUNT }, () =>
        random.pickItem(STEP_NAMES),
    );
    for (const name of names) {
        await stepsByName[name](random.pickItem(editors));
    }
    return names.filter(name => name === "deliverEmail").length;
}

async function readProgress({ database }) {
    const [progress] = await database.execute(
        "SELECT cursor, (SELECT count(*) FROM sourceEmails) AS scannedCount FROM syncState",
    );
    return progress;
}

/** Syncs `devices` until all emails are scanned and a whole round brings no change. */
function synchronizeUntilIdle(devices, emailCount) {
    return waitUntil(
        `the devices are idle with emailCount=${emailCount}`,
        async () => {
            const before = await Promise.all(devices.map(readProgress));
            await Promise.all(devices.map(device => device.synchronize()));
            const after = await Promise.all(devices.map(readProgress));
            return after.every(
                ({ cursor, scannedCount }, index) =>
                    scannedCount === emailCount &&
                    cursor === before[index].cursor,
            );
        },
    );
}

/** Compares each editor with a new device of the same member, which holds the server's rows. */
async function listViolations({ editors, logins, emailCount }) {
    const devices = editors.map(editor => editor.getDevice());
    await synchronizeUntilIdle(devices, emailCount);
    const newDevices = await Promise.all(
        logins.map(login => openDevice(login)),
    );
    // The end of the last scan may still change the inbox.
    await synchronizeUntilIdle([...devices, ...newDevices], emailCount);
    const violations = await Promise.all(
        editors.map((editor, index) =>
            editor.listViolations(newDevices[index].database),
        ),
    );
    await Promise.all(
        [...devices, ...newDevices].map(device => device.terminate()),
    );
    return violations.flat();
}

/** Runs the scenario in a new team. Returns { violations, appliedCount, rejectedCount }. */
export function runScenario({ apiUrl, seed }) {
    return withTemporaryDirectory(async directory => {
        const owner = await signIn(apiUrl);
        const logins = [owner, owner, await addHelper(owner)];
        // The network has its own generator, since timing decides the order of requests.
        const network = createFaultyNetwork(createRandom(-seed));
        const editors = await Promise.all(
            logins.map((login, index) =>
                openEditor(login, {
                    databasePath: join(directory, `${index}.sqlite`),
                    network,
                }),
            ),
        );
        const account = createAccount(owner, apiUrl);
        await account.linkInbox();
        const emailCount = await runSteps({
            account,
            editors,
            random: createRandom(seed),
        });
        await network.stopFaults();

        const violations = await listViolations({
            editors,
            logins,
            emailCount,
        });
        const countMutations = status =>
            new Set(
                network.pushResults
                    .filter(result => result.status === status)
                    .map(({ id }) => id),
            ).size;
        return {
            violations: [...network.failedResponses, ...violations],
            appliedCount: countMutations("applied"),
            rejectedCount: countMutations("rejected"),
        };
    });
}
