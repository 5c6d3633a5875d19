import {
    buildOrderUpdate,
    CONFIRMATION,
    getStatusChip,
    openOrder,
    signInWithMail,
} from "./support/orders";
import { expect, test } from "./support/test";

test("a new account's Dashboard offers Add inbox, and its tiles show 0", async ({
    phone,
}) => {
    await phone.signIn();

    await expect(phone.getButton("Add inbox")).toBeVisible();
    for (const label of [
        "Orders this month",
        "In transit",
        "Arriving today",
        "New cancellations",
    ]) {
        await expect(phone.getButton(`0 ${label}`)).toBeVisible();
    }
    await expect(phone.getText("$0.00")).toBeVisible();
});

test("a shipping email makes the same order shipped, with one package", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [CONFIRMATION]);
    await phone.openTab("Orders");
    await expect(getStatusChip(phone, "1 Confirmed")).toBeVisible();

    await account.deliverEmail(
        buildOrderUpdate("shipping", { trackingNumber: "1Z999AA10123456784" }),
        { scan: false },
    );
    await account.apiClient.post("/inboxes/scan");

    await expect(getStatusChip(phone, "1 Shipped")).toBeVisible();
    await expect(getStatusChip(phone, "1 All")).toBeVisible();
    await openOrder(phone);
    await expect(phone.getButton(/Package 1 of 1 UPS …6784/)).toBeVisible();
});

test("the privacy eye masks an order's amount and address", async ({
    phone,
}) => {
    await signInWithMail(phone, [CONFIRMATION]);
    await phone.pressButton("Hide private details");

    await openOrder(phone);

    await expect(phone.getText("Total hidden")).toBeVisible();
    await expect(phone.getText(/130\.63|Alder Row/)).toHaveCount(0);

    await phone.pressButton("Show private details");
    await expect(phone.getText("$130.63")).toHaveCount(2);
    await expect(phone.getText(/418 Alder Row/)).toBeVisible();
});

test("an order added by hand offline syncs, and becomes inventory at its landed cost", async ({
    phone,
}) => {
    const account = await phone.signIn();
    await phone.setControls({ isOffline: true });
    await phone.openTab("Orders");

    await phone.pressButton("Add an order");
    await phone.fillField("Retailer", "Card Shop");
    await phone.fillField("Item name", "Charizard ex UPC");
    await phone.fillField("Quantity", "2");
    await phone.fillField("Price each", "49.99");
    await phone.fillField("Tax", "8");
    await phone.fillField("Shipping", "6");
    await phone.pressButton("Save order");
    await expect(phone.getText("$113.98")).toHaveCount(2);
    await phone.setControls({ isOffline: false });

    await expect
        .poll(() => account.listRows("inventoryItems"))
        .toMatchObject([{ purchasedQuantity: 2, unitCost: "56.99" }]);
});
