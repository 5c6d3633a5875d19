import { act, screen } from "@testing-library/react-native";
import { buildMembership, buildSession } from "../../../test/factories/session";
import { HttpError } from "../../../test/http";
import { pressButton, renderApp } from "../../../test/renderApp";
import { createPlace } from "../../Database/places";
import { openRoute } from "../../Routes/navigation";
import { useSessionStore } from "../../stores/sessionStore";

const getUser = () => useSessionStore.getState().user;

async function signOut() {
    await pressButton("Sign out");
    await pressButton("Sign out now");
}

async function openDeletion(deleteAccount) {
    await renderApp({
        route: "Settings",
        handlers: { "DELETE /me": deleteAccount },
    });
    await pressButton("Delete account");
}

async function confirmDeletion() {
    await pressButton(/can’t be undone/, "checkbox");
    await pressButton("Delete forever");
}

test("signing out revokes the refresh token", async () => {
    const revokeToken = jest.fn(({ body }) => body);
    await renderApp({
        route: "Settings",
        handlers: { "POST /auth/sign-out": revokeToken },
    });

    await signOut();

    expect(revokeToken).toHaveReturnedWith({ refreshToken: "refresh-1" });
});

test("signing out deletes shared and previewed files", async () => {
    const { services } = await renderApp({ route: "Settings" });

    await signOut();

    expect(services.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test("signing out works offline and without a team", async () => {
    await renderApp({ session: buildSession({ memberships: [] }) });

    await pressButton("Account");
    await signOut();

    expect(getUser()).toBeNull();
});

test("signing out warns about a queued edit in another team", async () => {
    const otherMembership = buildMembership({
        id: "member-9",
        role: "helper",
        team: { id: "team-9", name: "Okafor Kicks" },
    });
    const { database } = await renderApp({
        route: "Settings",
        session: buildSession({
            memberships: [buildMembership(), otherMembership],
        }),
    });
    await database.runTransaction(transaction =>
        createPlace(transaction, { label: "Garage" }),
    );
    await pressButton(/Your teams/);
    await pressButton(/Okafor Kicks/, "radio");

    act(() => openRoute("Settings"));
    await pressButton("Sign out");

    expect(await screen.findByText("1 edit will be lost")).toBeOnTheScreen();
    expect(screen.getByText(/work in Reyes Resale/)).toBeOnTheScreen();
});

test("a helper can leave the team", async () => {
    const leaveTeam = () => buildSession({ memberships: [] }).user;
    await renderApp({
        role: "helper",
        route: "Settings",
        handlers: { "DELETE /me/memberships/member-1": leaveTeam },
    });

    await pressButton("Leave this team");
    await pressButton("Leave team");

    expect(screen.getByText("You’re not on a team")).toBeOnTheScreen();
});

test("deletion is disabled until the user acknowledges it", async () => {
    await openDeletion(jest.fn());

    expect(
        screen.getByRole("button", { name: "Delete forever" }),
    ).toBeDisabled();
});

test("deleting the account signs out", async () => {
    await openDeletion(jest.fn());

    await confirmDeletion();

    expect(getUser()).toBeNull();
});

test("a failed deletion keeps the session", async () => {
    await openDeletion(jest.fn().mockRejectedValue(new HttpError(500)));

    await confirmDeletion();

    expect(getUser()).not.toBeNull();
});
