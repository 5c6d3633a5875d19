import { act, screen } from "@testing-library/react-native";
import { listMutations } from "../../test/database";
import { buildPlace } from "../../test/factories/places";
import { buildMembership, buildSession } from "../../test/factories/session";
import { flushUpdates, renderApp } from "../../test/renderApp";
import { deletePlace } from "../Database/places";
import { useSessionStore } from "../stores/sessionStore";
import { useSyncStore } from "../stores/syncStore";

const HELPER_MEMBERSHIP = buildMembership({ role: "helper" });
const SECOND_MEMBERSHIP = buildMembership({
    id: "member-2",
    team: { id: "team-2" },
});
const SESSION = buildSession({
    memberships: [HELPER_MEMBERSHIP, SECOND_MEMBERSHIP],
});

async function renderAppWithQueuedEdit() {
    const { database } = await renderApp({
        session: SESSION,
        rows: { places: [buildPlace()] },
    });
    await database.runTransaction(transaction =>
        deletePlace(transaction, "place-1"),
    );
}

async function callSessionStore(actionName, argument) {
    act(() => useSessionStore.getState()[actionName](argument));
    await flushUpdates();
}

async function countQueuedEdits() {
    return (await listMutations(useSyncStore.getState().replica.database))
        .length;
}

test("an expired session returns to Sign-in", async () => {
    await renderApp();

    await callSessionStore("setTokens", null);

    expect(screen.getByText("Sign in again")).toBeOnTheScreen();
});

test("the queue survives an expired session of the same user", async () => {
    await renderAppWithQueuedEdit();

    await callSessionStore("setTokens", null);
    await callSessionStore("startSession", SESSION);

    expect(await countQueuedEdits()).toBe(1);
});

test("another user's sign-in clears the queue", async () => {
    await renderAppWithQueuedEdit();
    const otherSession = buildSession({
        memberships: [buildMembership({ id: "member-9" })],
    });

    await callSessionStore("startSession", otherSession);
    await callSessionStore("startSession", SESSION);

    expect(await countQueuedEdits()).toBe(0);
});

test("sign-out clears the queue", async () => {
    await renderAppWithQueuedEdit();

    await callSessionStore("endSession");
    await callSessionStore("startSession", SESSION);

    expect(await countQueuedEdits()).toBe(0);
});

test("demotion to packer clears the queue", async () => {
    await renderAppWithQueuedEdit();

    await callSessionStore(
        "updateMembership",
        buildMembership({ role: "packer" }),
    );

    expect(await countQueuedEdits()).toBe(0);
});

test("each team keeps its own queue", async () => {
    await renderAppWithQueuedEdit();

    await callSessionStore("switchTeam", "team-2");
    const secondTeamCount = await countQueuedEdits();
    await callSessionStore("switchTeam", "team-1");

    expect([await countQueuedEdits(), secondTeamCount]).toEqual([1, 0]);
});
