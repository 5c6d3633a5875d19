import { listMutations, openTestDatabase } from "../../test/database";
import { buildPlace } from "../../test/factories/places";
import { buildPage } from "../../test/factories/session";
import { createHttpAdapter } from "../../test/http";
import { createApiClient } from "../Api/client";
import { placesTable } from "../Database/tables/places";
import { createRow, updateRow } from "./edits";
import { listRejectedMutations } from "./mutationQueue";
import { pullPage } from "./pull";
import { BATCH_SIZE } from "./push";
import { retryMutation } from "./rejections";
import { createSyncEngine, readSyncStatus } from "./syncEngine";

const REJECTION = { code: "invalid", message: "Refused", fields: {} };

async function createDevice(handlers) {
    const database = await openTestDatabase({ places: [buildPlace()] });
    const apiClient = createApiClient({
        httpAdapter: createHttpAdapter({
            "GET /sync": () => buildPage(),
            ...handlers,
        }),
        getSession: () => ({ tokens: null }),
    });
    const context = { database, apiClient, teamId: "team-1" };
    return { ...context, ...createSyncEngine(context) };
}

function answerPush(buildResult) {
    return jest.fn(({ body }) => ({
        results: body.mutations.map(buildResult),
    }));
}

function renamePlace(database, label, id = "place-1") {
    return database.runTransaction(transaction =>
        updateRow(transaction, placesTable, id, { label }),
    );
}

async function listLabels(database) {
    const rows = await database.execute(
        "SELECT label FROM places ORDER BY label",
    );
    return rows.map(row => row.label);
}

describe("pull", () => {
    const firstPage = buildPage({
        changes: { places: [buildPlace({ id: "place-2", label: "Garage" })] },
        cursor: "page-1",
        hasMore: true,
    });

    test("follows the cursor through every page", async () => {
        const lastPage = buildPage({
            changes: { places: [buildPlace({ label: "Office" })] },
        });
        const device = await createDevice({
            "GET /sync": ({ params }) =>
                params.since === "page-1" ? lastPage : firstPage,
        });

        await device.synchronize();

        expect(await listLabels(device.database)).toEqual(["Garage", "Office"]);
    });

    test("requests the next page before the caller asks for it, and only once", async () => {
        const handlePull = jest.fn(({ params }) =>
            params.since ? buildPage() : firstPage,
        );
        const device = await createDevice({ "GET /sync": handlePull });

        const page = await pullPage(device);
        await page.prefetch;
        expect(handlePull).toHaveBeenCalledTimes(2);

        await pullPage(device, page);
        expect(handlePull).toHaveBeenCalledTimes(2);
    });

    test("is incomplete until the last page", async () => {
        const device = await createDevice({ "GET /sync": () => firstPage });

        await pullPage(device);

        expect(await readSyncStatus(device.database)).toMatchObject({
            isComplete: false,
            lastSyncedAt: null,
        });
    });

    test("keeps a queued edit on top of the server's row", async () => {
        const changes = {
            places: [buildPlace({ label: "Office", postalCode: "43017" })],
        };
        const device = await createDevice({
            "GET /sync": () => buildPage({ changes }),
        });
        await renamePlace(device.database, "Garage");

        await pullPage(device);

        expect(
            await device.database.execute(
                "SELECT label, postalCode FROM places",
            ),
        ).toEqual([{ label: "Garage", postalCode: "43017" }]);
    });

    test("lets a deletion win over a queued edit", async () => {
        const page = buildPage({
            changes: { places: [] },
            deletions: { places: ["place-1"] },
        });
        const device = await createDevice({ "GET /sync": () => page });
        await renamePlace(device.database, "Garage");

        await pullPage(device);

        expect(await listLabels(device.database)).toEqual([]);
    });

    test("replaces all rows on requiresFullSync", async () => {
        const device = await createDevice({
            "GET /sync": () => ({ ...firstPage, requiresFullSync: true }),
        });

        await pullPage(device);

        expect(await listLabels(device.database)).toEqual(["Garage"]);
    });

    test("ignores an entity from a newer server", async () => {
        const device = await createDevice({
            "GET /sync": () =>
                buildPage({ changes: { auctions: [{ id: "auction-1" }] } }),
        });

        await device.synchronize();

        expect((await readSyncStatus(device.database)).isComplete).toBe(true);
    });
});

describe("push", () => {
    test("keeps the queue when the request fails", async () => {
        const device = await createDevice();
        await renamePlace(device.database, "Garage");

        await device.synchronize();

        expect(await listMutations(device.database)).toHaveLength(1);
    });

    test("splits a long queue into batches", async () => {
        const handlePush = answerPush(() => ({
            status: "applied",
            row: buildPlace(),
        }));
        const device = await createDevice({ "POST /sync": handlePush });
        for (let index = 0; index <= BATCH_SIZE; index++) {
            await renamePlace(device.database, `Place ${index}`);
        }

        await device.synchronize();

        expect(
            handlePush.mock.calls.map(([{ body }]) => body.mutations.length),
        ).toEqual([BATCH_SIZE, 1]);
    });
});

describe("a rejected edit", () => {
    async function createDeviceWithRejection() {
        const device = await createDevice({
            "POST /sync": answerPush(() => ({
                status: "rejected",
                error: REJECTION,
                row: buildPlace(),
            })),
        });
        await renamePlace(device.database, "Garage");
        await device.synchronize();
        return device;
    }

    test("restores the server's row", async () => {
        const { database } = await createDeviceWithRejection();

        expect(await listLabels(database)).toEqual(["Home"]);
    });

    test("keeps its reason and values", async () => {
        const { database } = await createDeviceWithRejection();

        expect(await listRejectedMutations(database)).toMatchObject([
            { error: REJECTION, changedFields: { label: "Garage" } },
        ]);
    });

    test("is retried together with the edits that depended on it", async () => {
        const { database, synchronize } = await createDevice({
            "POST /sync": answerPush(() => ({
                status: "rejected",
                error: REJECTION,
                row: null,
            })),
        });
        const placeId = await database.runTransaction(transaction =>
            createRow(transaction, placesTable, { postalCode: "" }),
        );
        await renamePlace(database, "Garage", placeId);
        await synchronize();
        const [{ id }] = await listRejectedMutations(database);

        await database.runTransaction(transaction =>
            retryMutation(transaction, {
                id,
                correctedFields: { postalCode: "43017" },
            }),
        );

        expect(
            (await listMutations(database)).map(
                mutation => mutation.changedFields,
            ),
        ).toEqual([{ postalCode: "43017" }, { label: "Garage" }]);
    });
});

test("calls during a sync share one more sync", async () => {
    const handlePull = jest.fn(() => buildPage());
    const { synchronize } = await createDevice({ "GET /sync": handlePull });

    await Promise.all([synchronize(), synchronize(), synchronize()]);

    expect(handlePull).toHaveBeenCalledTimes(2);
});

test("a failed edit leaves neither its row change nor its mutation", async () => {
    const { database, runEdit } = await createDevice();

    const failingEdit = runEdit(async transaction => {
        await updateRow(transaction, placesTable, "place-1", {
            label: "Garage",
        });
        throw new Error("disk full");
    });

    await expect(failingEdit).rejects.toThrow("disk full");
    expect([await listLabels(database), await listMutations(database)]).toEqual(
        [["Home"], []],
    );
});
