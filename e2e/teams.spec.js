import { readFile } from "node:fs/promises";

import { readExposedText } from "./support/inspection";
import {
    buyLabel,
    createSaleToShip,
    fetchSamplePdf,
    fillParcel,
    getDrawnPdfPage,
} from "./support/labels";
import { expectFigure } from "./support/sales";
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
    ).toPass({ timeout: 30_000 });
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

test("acceptance 9: a packer reaches only Packer Home and Scanner, and sees no price", async ({
    phone,
}) => {
    const { owner } = await joinTeam(phone, "packer");
    const label = await buyLabel(owner, await createSaleToShip(owner));

    await expect(phone.getText("Label ready")).toBeVisible();
    const homeText = await readExposedText(phone.page);
    await phone.pressButton("Scan a package");
    await phone.callPreview("showBarcode", label.trackingNumber);
    await expect(phone.getText("Sale found")).toBeVisible();

    expect(homeText + (await readExposedText(phone.page))).not.toMatch(
        /\$|\d\.\d\d/,
    );
    expect(
        (await phone.callPreview("listRouteNames", "packer")).sort(),
    ).toEqual(["PackerHome", "Scanner"]);
    expect(
        await phone.callPreview(
            "executeSql",
            "SELECT price, fees, shippingCost, cost FROM sales, labels",
        ),
    ).toEqual([{ price: null, fees: null, shippingCost: null, cost: null }]);
});

test("a packer packs and ships offline", async ({ phone }) => {
    const { owner } = await joinTeam(phone, "packer");
    await createSaleToShip(owner);
    await expect(phone.getText("Sealed · To Portland, OR")).toBeVisible();
    await phone.setControls({ isOffline: true });

    await phone.pressButton("Mark packed");
    await phone.pressButton("Mark shipped");
    await expect(phone.getText("Nothing to ship")).toBeVisible();
    expect(await owner.listRows("sales")).toMatchObject([
        { shipState: "to_pack" },
    ]);

    await phone.setControls({ isOffline: false });
    await expect
        .poll(() => owner.listRows("sales"))
        .toMatchObject([{ shipState: "shipped" }]);
});

test("after a refusal, a double tap buys one label whose cost reaches the sale", async ({
    phone,
}) => {
    const owner = await phone.signIn({ plan: "basic" });
    await owner.createRow("places", WAREHOUSE);
    const saleId = await createSaleToShip(owner, { buyerStreet: "PO Box 12" });
    await phone.openTab("Sales");
    await phone.pressButton(/Prismatic.*To pack/);
    await phone.pressButton(/^Buy a shipping label/);
    await fillParcel(phone, { weight: "3,5", boxSize: "12x9x8" });

    await phone.page.getByRole("radio", { name: /^UPS Ground/ }).click();
    await phone.pressButton("Buy label for $14.86");
    await expect(
        phone.getText(/^UPS doesn’t deliver to PO boxes/),
    ).toBeVisible();

    await phone.page.getByRole("radio", { name: /^USPS Ground/ }).click();
    await phone.getButton("Buy label for $11.20").dblclick();
    await expect(getDrawnPdfPage(phone)).toBeVisible();

    await phone.pressButton("Back");
    await expectFigure(phone, "Shipping", "−$11.20");
    expect(await owner.listRows("labels")).toHaveLength(1);
    expect(await owner.listRows("packages")).toMatchObject([
        { saleId, direction: "outbound", carrier: "USPS" },
    ]);
});

test("a marketplace’s label is attached, printed and removed", async ({
    phone,
}) => {
    const owner = await phone.signIn({ plan: "basic" });
    await createSaleToShip(owner);
    const buffer = await fetchSamplePdf();
    await phone.openTab("Sales");
    await phone.pressButton(/Prismatic.*To pack/);
    await phone.pressButton(/^Attach a label/);

    const fileChooser = phone.page.waitForEvent("filechooser");
    await phone.pressButton(/^Choose a PDF/);
    await (
        await fileChooser
    ).setFiles({ name: "eBay label.pdf", mimeType: "application/pdf", buffer });
    await phone.fillField("Tracking number", "1Z 999 AA1 01 2345 6784");
    await phone.pressButton("Attach label");

    const download = phone.page.waitForEvent("download");
    await phone.pressButton("Print or share");
    expect(await readFile(await (await download).path())).toEqual(buffer);
    expect(await owner.listRows("packages")).toMatchObject([
        { carrier: "UPS", direction: "outbound" },
    ]);

    await phone.pressButton("Remove label");
    await phone.pressButton("Remove");
    await expect(phone.getText("Attach a label")).toBeVisible();
    expect(await owner.listRows("packages")).toEqual([]);
});
