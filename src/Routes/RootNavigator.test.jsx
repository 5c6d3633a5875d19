import { act, screen } from "@testing-library/react-native";
import { listMutations } from "../../test/database";
import { buildInvitation } from "../../test/factories/members";
import {
    buildMembership,
    buildPage,
    buildSession,
} from "../../test/factories/session";
import { HttpError } from "../../test/http";
import { flushUpdates, pressButton, renderApp } from "../../test/renderApp";
import { createPlace } from "../Database/places";
import { useSessionStore } from "../stores/sessionStore";
import { useSyncStore } from "../stores/syncStore";
import { openRoute } from "./navigation";

const invitations = [buildInvitation()];
const SESSION_WITHOUT_TEAM = buildSession({ memberships: [] });

function createRefusal(status, code) {
    return jest.fn().mockRejectedValue(new HttpError(status, { code }));
}

test("accepting an invitation opens its team", async () => {
    const memberships = [
        buildMembership(),
        buildMembership({
            id: "member-9",
            role: "helper",
            team: { id: "team-9" },
        }),
    ];
    await renderApp({
        session: buildSession({ invitations }),
        handlers: {
            "POST /me/memberships/member-9/accept": () =>
                buildSession({ memberships }).user,
        },
    });

    await pressButton("Join team");

    expect(useSessionStore.getState().teamId).toBe("team-9");
});

test("an invitation that was withdrawn disappears when answered", async () => {
    await renderApp({
        session: buildSession({ invitations }),
        handlers: {
            "POST /me/memberships/member-9/accept": createRefusal(
                404,
                "not_found",
            ),
        },
    });

    await pressButton("Join team");

    expect(screen.queryByText("Okafor Kicks")).toBeNull();
});

test("a postponed invitation waits under Your teams", async () => {
    await renderApp({ session: buildSession({ invitations }) });
    await pressButton("Decide later");
    expect(screen.queryByText("Okafor Kicks")).toBeNull();

    act(() => openRoute("Settings"));
    await pressButton(/Your teams/);

    expect(screen.getByText("Okafor Kicks")).toBeOnTheScreen();
});

test("a new user who declines their invitation has no team", async () => {
    await renderApp({
        session: buildSession({ memberships: [], invitations }),
        handlers: {
            "DELETE /me/memberships/member-9": () => SESSION_WITHOUT_TEAM.user,
        },
    });

    await pressButton("Decline");
    await pressButton("Decline invite");

    expect(screen.getByText("You’re not on a team")).toBeOnTheScreen();
});

test("a user without a team can check for invitations", async () => {
    const fetchUser = jest.fn(() => SESSION_WITHOUT_TEAM.user);
    await renderApp({
        session: SESSION_WITHOUT_TEAM,
        handlers: { "GET /me": fetchUser },
    });
    fetchUser.mockReturnValue({ ...SESSION_WITHOUT_TEAM.user, invitations });

    await pressButton("Check for invites");

    expect(screen.getByText("Okafor Kicks")).toBeOnTheScreen();
});

test("starting a team leads to Onboarding", async () => {
    await renderApp({
        session: SESSION_WITHOUT_TEAM,
        handlers: { "POST /me/team": () => buildSession().user },
    });

    await pressButton("Start my own team");

    expect(await screen.findByText("Let’s fill your crate")).toBeOnTheScreen();
});

test("a removed member is told why the team closed", async () => {
    await renderApp({
        role: "helper",
        handlers: { "GET /sync": createRefusal(403, "not_a_member") },
    });

    expect(
        screen.getByText("You’re no longer on Reyes Resale"),
    ).toBeOnTheScreen();
});

test("a member who regains their seat still has their queued edits", async () => {
    const pullPage = createRefusal(403, "seat_limit");
    const membership = buildMembership({ role: "helper" });
    const { database } = await renderApp({
        role: "helper",
        handlers: { "GET /sync": pullPage },
    });
    await database.runTransaction(transaction =>
        createPlace(transaction, { label: "Garage" }),
    );
    expect(screen.getByText("Your seat is paused")).toBeOnTheScreen();

    pullPage.mockResolvedValue(buildPage({ membership }));
    act(() => useSessionStore.getState().updateMembership(membership));
    await flushUpdates();

    expect(screen.queryByText("Your seat is paused")).toBeNull();
    expect(
        await listMutations(useSyncStore.getState().replica.database),
    ).toHaveLength(1);
});

test("Check again reopens the team once it has a seat", async () => {
    const pullPage = createRefusal(403, "seat_limit");
    await renderApp({ role: "helper", handlers: { "GET /sync": pullPage } });
    pullPage.mockResolvedValue(
        buildPage({ membership: buildMembership({ role: "helper" }) }),
    );

    await pressButton("Check again");

    expect(screen.queryByText("Your seat is paused")).toBeNull();
});

test("an account that was deleted on another phone is forgotten", async () => {
    await renderApp({
        handlers: {
            "GET /sync": createRefusal(401),
            "POST /auth/refresh": createRefusal(401, "account_deleted"),
        },
    });

    expect(useSessionStore.getState().user).toBeNull();
});
