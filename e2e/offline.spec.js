import { expect, test } from "./support/test";

const HOME = {
    label: "Home",
    addressText: "418 Alder Row, Columbus, OH",
    postalCode: "43215",
};

async function renamePlaceOffline(phone, account) {
    const place = await account.createRow("places", HOME);
    await phone.openMenuEntry("Places");
    await phone.pressButton(/418 Alder Row/);
    await phone.setControls({ isOffline: true });
    await phone.fillField("Name", "Garage");
    await phone.pressButton("Save place");
    await expect(phone.getText(/1 edit waiting/)).toBeVisible();
    return place;
}

test("an offline edit survives a reload and syncs", async ({ phone }) => {
    const account = await phone.signIn();
    await renamePlaceOffline(phone, account);

    await phone.page.reload();
    await phone.openMenuEntry("Places");
    await expect(phone.getText("Garage")).toBeVisible();
    expect(await account.listRows("places")).toMatchObject([{ label: "Home" }]);

    await phone.setControls({ isOffline: false });
    await phone.waitForSync();
    expect(await account.listRows("places")).toMatchObject([
        { label: "Garage" },
    ]);
});

test("an edit to a row that was deleted meanwhile waits in Couldn’t save", async ({
    phone,
}) => {
    const account = await phone.signIn();
    const place = await renamePlaceOffline(phone, account);
    await account.pushMutation("places", "delete", place.id);

    await phone.setControls({ isOffline: false });
    await phone.pressButton("Review");

    await expect(
        phone.getText("What you edited no longer exists."),
    ).toBeVisible();
    await expect(phone.getText("Garage")).toBeVisible();
});
