import { createEmailAddress, listSentEmails } from "./support/server";
import {
    createOwnerAccount,
    inviteMember,
    joinTeam,
    redeemPlan,
} from "./support/teams";
import { expect, test } from "./support/test";

const WAREHOUSE = {
    label: "Warehouse",
    addressText: "60 Depot Ln, Dublin, OH",
    postalCode: "43017",
};

function expectLocalPlaces(phone, labels) {
    const readPlaces = async () => {
        await phone.waitForSync();
        return phone.callPreview("executeSql", "SELECT label FROM places");
    };
    // toPass also retries a read that fails while the phone replaces its database.
    return expect(async () =>
        expect(await readPlaces()).toEqual(labels.map(label => ({ label }))),
    ).toPass();
}

async function joinTeamWithPlace(phone) {
    const { owner, member } = await joinTeam(phone, "helper");
    await owner.createRow("places", WAREHOUSE);
    await expectLocalPlaces(phone, ["Warehouse"]);
    return { owner, member };
}

async function fetchTeam(account) {
    return (await account.apiClient.get("/sync")).data.membership.team;
}

const listDatabaseFiles = phone => phone.callPreview("listDatabaseFiles");

test("acceptance 11: a second inbox on the free plan opens the Plan screen", async ({
    phone,
}) => {
    const account = await phone.signIn();
    await account.linkInbox();
    await phone.openMenuEntry("Inboxes");
    await expect
        .poll(() => phone.callPreview("executeSql", "SELECT id FROM inboxes"))
        .toHaveLength(1);

    await phone.pressButton("Add inbox");
    await phone.pressButton("Continue with Gmail");

    await expect(
        phone.getText("The Free plan includes 1 inbox. Upgrade to link more."),
    ).toBeVisible();
    await expect(phone.getButton("Upgrade to Basic")).toBeVisible();
});

test("a purchase changes the plan only once the store grants it", async ({
    phone,
}) => {
    const account = await phone.signIn();
    await phone.openMenuEntry("Plan");
    await phone.page.getByRole("radio", { name: /^Yearly/ }).click();
    await phone.page.getByRole("radio", { name: /^Pro/ }).click();

    await phone.setControls({ purchaseStatus: "refused" });
    await phone.pressButton("Upgrade to Pro");
    await expect(phone.getText(/The store declined/)).toBeVisible();
    expect(await fetchTeam(account)).toMatchObject({ plan: "free" });

    await phone.setControls({ purchaseStatus: "granted" });
    await phone.pressButton("Upgrade to Pro");
    await phone.openMenuEntry("Settings");
    await expect(phone.getText("Pro, yearly")).toBeVisible();
});

test("a new user accepts an emailed invitation and gets the team’s records", async ({
    phone,
    secondPhone,
}) => {
    const owner = await phone.signIn({ plan: "pro" });
    await owner.createRow("places", WAREHOUSE);
    const email = createEmailAddress();
    await phone.openMenuEntry("Team");
    await phone.pressButton("Invite a teammate");
    await phone.fillField("Their email", email);
    await phone.page.getByRole("radio", { name: /^Helper/ }).click();
    await phone.pressButton("Send invite");
    await expect(phone.getText(/^Invited /)).toBeVisible();
    expect((await listSentEmails(email))[0].body).toContain(owner.email);

    await secondPhone.callPreview("signIn", { email });
    await secondPhone.pressButton("Join team");

    await expectLocalPlaces(secondPhone, ["Warehouse"]);
    await expect(phone.getText(/^Invited /)).toBeHidden();
});

test("someone on two teams switches between their records", async ({
    phone,
}) => {
    const { email } = await phone.signIn();
    const otherOwner = await createOwnerAccount("pro");
    await otherOwner.createRow("places", WAREHOUSE);
    await inviteMember(otherOwner, { email, role: "helper" });
    await phone.page.reload();
    await phone.pressButton("Join team");
    await expectLocalPlaces(phone, ["Warehouse"]);

    await phone.openMenuEntry("Settings");
    await phone.pressButton(/^Your teams/);
    await phone.page.getByRole("radio", { name: /Owner$/ }).click();

    await expectLocalPlaces(phone, []);
});

test("a demotion to packer clears the phone", async ({ phone }) => {
    const { owner, member } = await joinTeamWithPlace(phone);

    await owner.apiClient.patch(`/team/members/${member.id}`, {
        role: "packer",
    });

    await expect(phone.getText(/^You’re now a packer/)).toBeVisible();
    await expectLocalPlaces(phone, []);
    await expect(phone.getButton("Open menu")).toBeHidden();
});

test("a removal deletes the team’s database from the phone", async ({
    phone,
}) => {
    const { owner, member } = await joinTeamWithPlace(phone);
    expect(await listDatabaseFiles(phone)).toContain(`/${member.id}.sqlite`);

    await owner.apiClient.delete(`/team/members/${member.id}`);

    await expect(phone.getText("You’re not on a team")).toBeVisible();
    await expect.poll(() => listDatabaseFiles(phone)).toEqual([]);
});

test("a downgrade pauses a helper until the next upgrade", async ({
    phone,
}) => {
    const { owner } = await joinTeamWithPlace(phone);

    await redeemPlan(owner, "basic");
    await expect(phone.getText("Your seat is paused")).toBeVisible();

    await redeemPlan(owner, "pro");
    await phone.openMenuEntry("Places");
    await expect(phone.getText("Warehouse")).toBeVisible();
});

test("deleting the account clears both of the owner’s phones and the server", async ({
    phone,
    secondPhone,
}) => {
    const account = await phone.signIn();
    await account.createRow("places", WAREHOUSE);
    await secondPhone.signIn({ email: account.email });
    await phone.openMenuEntry("Settings");

    await phone.pressButton("Delete account");
    await phone.page.getByRole("checkbox", { name: /can’t be undone/ }).click();
    await phone.pressButton("Delete forever");

    await expect(phone.getButton("Email me a code")).toBeVisible();
    await expect.poll(() => listDatabaseFiles(phone)).toEqual([]);
    await expect.poll(() => listDatabaseFiles(secondPhone)).toEqual([]);
    const newAccount = await phone.signIn({ email: account.email });
    expect(await newAccount.listRows("places")).toEqual([]);
});
