import { randomInt } from "node:crypto";
import { devClient } from "./support/server";
import { expect, test } from "./support/test";

const HOME = {
    label: "Home",
    addressText: "418 Alder Row, Columbus, OH",
    postalCode: "43215",
};
const ORDER = {
    orderNumber: "102003418827",
    items: [{ title: "Prismatic Evolutions ETB", quantity: 2 }],
};
const USPS_NUMBER = "9400111899223407551208";

/** The fake carrier's reports are shared by all teams, so each test needs its own number. */
function createTrackingNumber() {
    return `TBA${randomInt(10 ** 11, 10 ** 12)}`;
}

async function signInWithInbox(phone) {
    const account = await phone.signIn();
    await account.createRow("places", HOME);
    await account.linkInbox();
    return account;
}

async function waitForRows(account, entity, expectedRows) {
    await expect
        .poll(() => account.listRows(entity))
        .toMatchObject(expectedRows);
}

/** Waits until the phone shows exactly one notification, titled `title`, and taps it. */
async function tapOnlyNotification(phone, title) {
    const listMessages = async () =>
        (await phone.callPreview("getNotifications")).shownMessages;
    await expect.poll(listMessages).toMatchObject([{ title }]);
    await phone.callPreview("tapNotification", (await listMessages())[0]);
}

test("acceptance check 4: a cancel email notifies, cancels the order and removes its inventory", async ({
    phone,
}) => {
    const account = await signInWithInbox(phone);
    await account.deliverEmail({ kind: "order", ...ORDER });
    await waitForRows(account, "inventoryItems", [{ status: "incoming" }]);

    await account.deliverEmail({ kind: "cancel", ...ORDER });

    await tapOnlyNotification(phone, "Order canceled");
    await expect(phone.getText(/102003418827/).first()).toBeVisible();
    await waitForRows(account, "orders", [{ status: "canceled" }]);
    await waitForRows(account, "inventoryItems", []);
});

test("acceptance check 5: tracking reports a delivery to a place", async ({
    phone,
}) => {
    const account = await signInWithInbox(phone);
    const trackingNumber = createTrackingNumber();
    await account.deliverEmail({
        kind: "shipping",
        ...ORDER,
        carrier: "Amazon",
        trackingNumber,
    });
    await waitForRows(account, "packages", [{ trackingNumber }]);

    await devClient.post(`/tracking/${trackingNumber}`, {
        status: "delivered",
    });

    await tapOnlyNotification(phone, "Delivered to Home");
    await expect(phone.getText("Delivered today")).toBeVisible();
});

test("acceptance check 10: a denied camera shows manual entry, which adds a package", async ({
    phone,
}) => {
    await phone.signIn();
    await phone.setControls({ isCameraDenied: true });

    await phone.pressButton("Scan a barcode");
    await expect(phone.getText("Camera is off")).toBeVisible();
    await phone.fillField("Tracking number or barcode", createTrackingNumber());
    await phone.pressButton("Look up");
    await phone.pressButton("Add package with this number");
    await phone.pressButton("Save package");

    await expect(phone.getText("Open Amazon")).toBeVisible();
});

test("a carrier’s emails alone deliver a package", async ({ phone }) => {
    const account = await signInWithInbox(phone);
    const notice = { sender: "UPS", trackingNumber: "1Z999AA10123456784" };
    await phone.openTab("Packages");

    await account.deliverEmail({ kind: "out_for_delivery", ...notice });
    await expect(phone.getButton(/UPS …6784 · Home.*Today/)).toBeVisible();
    await account.deliverEmail({ kind: "delivery", ...notice });

    await tapOnlyNotification(phone, "Delivered to Home");
    await expect(phone.getText("Delivered today")).toBeVisible();
    await waitForRows(account, "packages", [
        { events: [{ source: "email" }, { source: "email" }] },
    ]);
});

test("a box received offline puts its items in stock after reconnecting", async ({
    phone,
}) => {
    const account = await signInWithInbox(phone);
    await account.deliverEmail({ kind: "order", ...ORDER });
    await waitForRows(account, "orders", [{ status: "confirmed" }]);
    const [order] = await account.listRows("orders");
    await account.createRow("packages", {
        trackingNumber: USPS_NUMBER,
        orderIds: [order.id],
    });
    await phone.openTab("Packages");
    await expect(phone.getText(/…1208 · Home/)).toBeVisible();
    await phone.setControls({ isOffline: true });

    await phone.pressButton("Scan a barcode");
    await phone.page.getByRole("radio", { name: "Receive" }).click();
    await phone.callPreview("showBarcode", `42043215${USPS_NUMBER}`);
    await expect(phone.getText("1 box received")).toBeVisible();
    await phone.setControls({ isOffline: false });

    await waitForRows(account, "inventoryItems", [{ status: "in_stock" }]);
});

test("a reminder set on one phone follows the ETA on another", async ({
    phone,
    secondPhone,
}) => {
    const account = await phone.signIn();
    await secondPhone.signIn({ email: account.email });
    const trackingNumber = createTrackingNumber();
    await account.createRow("packages", { trackingNumber });
    await phone.openTab("Packages");
    await phone.pressButton(/Amazon package/);
    await phone.page.getByRole("switch", { name: "Pickup reminder" }).click();

    await devClient.post(`/tracking/${trackingNumber}`, {
        status: "in_transit",
        eta: "2099-01-15",
    });

    await expect
        .poll(() => secondPhone.callPreview("getNotifications"))
        .toMatchObject({
            scheduledMessages: [{ dueAt: "2099-01-15T23:00:00Z" }],
        });
});
