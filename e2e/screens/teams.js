import { createEmailAddress } from "../support/server";
import {
    createOwnerAccount,
    inviteMember,
    joinTeam,
    redeemPlan,
} from "../support/teams";

async function signInInvited(phone, { hasOwnTeam }) {
    const email = hasOwnTeam
        ? (await createOwnerAccount()).email
        : createEmailAddress();
    await inviteMember(await createOwnerAccount("pro"), {
        email,
        role: "helper",
    });
    await phone.callPreview("signIn", { email });
    await phone.getButton("Join team").waitFor();
}

async function loseSeat(phone) {
    const { owner } = await joinTeam(phone, "helper");
    await redeemPlan(owner, "basic");
    await phone.getText("Your seat is paused").waitFor();
}

async function loseTeam(phone) {
    const { owner, member } = await joinTeam(phone, "helper");
    await owner.apiClient.delete(`/team/members/${member.id}`);
    await phone.getText("You’re not on a team").waitFor();
}

async function openOverfullTeam(phone) {
    const owner = await phone.signIn({ plan: "pro" });
    await inviteMember(owner, { email: createEmailAddress(), role: "packer" });
    await redeemPlan(owner, "basic");
    await phone.openMenuEntry("Team");
    await phone.getText("No seat").waitFor();
}

const pressButton = name => phone => phone.pressButton(name);

export const teamScreens = [
    {
        name: "team-members",
        route: "Team",
        hasQuery: true,
        hasEmptyState: true,
    },
    {
        name: "team-member-actions",
        route: "Team",
        prepare: pressButton(/^Priya Nair/),
    },
    { name: "team-invite", route: "Invite" },
    { name: "team-over-limit", role: null, prepare: openOverfullTeam },
    {
        name: "team-invitation",
        role: null,
        prepare: phone => signInInvited(phone, { hasOwnTeam: false }),
    },
    {
        name: "team-invitation-prompt",
        role: null,
        prepare: phone => signInInvited(phone, { hasOwnTeam: true }),
    },
    { name: "team-no-seat", role: null, prepare: loseSeat },
    {
        name: "team-account-sheet",
        role: null,
        async prepare(phone) {
            await loseSeat(phone);
            await phone.pressButton("Account");
        },
    },
    { name: "team-none", role: null, prepare: loseTeam },
    { name: "plan-tiers", route: "Plan", hasEmptyState: true },
    {
        name: "plan-for-helper",
        role: "helper",
        route: "Plan",
        params: {
            reason: "The Pro plan includes 25 inboxes. Upgrade to link more.",
        },
    },
    { name: "settings-main", route: "Settings" },
    { name: "settings-name", route: "DisplayName" },
    { name: "settings-team-name", route: "TeamName" },
    { name: "settings-time-zone", route: "TimeZone" },
    {
        name: "settings-currency",
        route: "Currency",
        prepare: phone =>
            phone.page.getByRole("radio", { name: "Canadian dollar" }).click(),
    },
    {
        name: "settings-teams",
        route: "Settings",
        prepare: pressButton(/^Your teams/),
    },
    {
        name: "settings-sign-out",
        route: "Settings",
        prepare: pressButton("Sign out"),
    },
    {
        name: "settings-deletion",
        route: "Settings",
        prepare: pressButton("Delete account"),
    },
];
