import { screen } from "@testing-library/react-native";
import { buildMember } from "../../../test/factories/members";
import { HttpError } from "../../../test/http";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const OWNER = buildMember({
    id: "member-1",
    displayName: "Jordan Reyes",
    invitedEmail: "jordan@example.com",
    role: "owner",
});

function openTeam({ teammates = [buildMember()], ...options } = {}) {
    return renderApp({
        route: "Team",
        rows: { members: [OWNER, ...teammates] },
        ...options,
    });
}

async function submitInvitation(inviteMember) {
    await openTeam({ handlers: { "POST /team/members": inviteMember } });
    await pressButton("Invite a teammate");
    await fillField("Their email", " Sam@Example.com");
    await pressButton(/^Helper/, "radio");
    await pressButton("Send invite");
}

test("an invitation sends the normalized address and the role", async () => {
    const inviteMember = jest.fn(({ body }) => body);

    await submitInvitation(inviteMember);

    expect(inviteMember).toHaveReturnedWith({
        email: "sam@example.com",
        role: "helper",
    });
});

test("a refused address shows the reason beside its field", async () => {
    await submitInvitation(() => {
        throw new HttpError(400, { fields: { email: "Already invited." } });
    });

    expect(screen.getByRole("alert")).toHaveTextContent("Already invited.");
});

test("a full team opens Plan with the reason", async () => {
    await openTeam({ team: { plan: "basic" }, teammates: [] });

    await pressButton("Upgrade to invite more");

    expect(
        screen.getByText(/The Basic plan includes 1 seat/),
    ).toBeOnTheScreen();
});

test("the plan in the summary opens Plan", async () => {
    await openTeam();

    await pressButton(/^Pro/);

    expect(screen.getByText("Your plan")).toBeOnTheScreen();
});

test("a member over the seat limit is marked", async () => {
    await openTeam({ teammates: [buildMember({ isOverSeatLimit: true })] });

    expect(screen.getByText("1 teammate has no seat")).toBeOnTheScreen();
});

test("a confirmed role change is sent", async () => {
    const changeRole = jest.fn(({ body }) => body);
    await openTeam({
        handlers: { "PATCH /team/members/member-2": changeRole },
    });

    await pressButton(/Priya Nair/);
    await pressButton("Change to packer");
    await pressButton("Change role");

    expect(changeRole).toHaveReturnedWith({ role: "packer" });
});

test.each([
    ["active", "Remove from team", "Remove"],
    ["invited", "Withdraw invite", "Withdraw"],
])(
    "a confirmed removal of an %s member is sent",
    async (status, actionLabel, confirmLabel) => {
        const removeMember = jest.fn();
        await openTeam({
            teammates: [buildMember({ status })],
            handlers: { "DELETE /team/members/member-2": removeMember },
        });

        await pressButton(/priya@example.com/);
        await pressButton(actionLabel);
        await pressButton(confirmLabel);

        expect(removeMember).toHaveBeenCalledTimes(1);
    },
);
