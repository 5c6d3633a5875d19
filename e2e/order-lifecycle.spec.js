import {
    BOOSTER_BUNDLE,
    buildOrderUpdate,
    CONFIRMATION,
    getStatusChip,
    openOrder,
    signInWithMail,
    TRAINER_BOX,
} from "./support/orders";
import { expect, test } from "./support/test";

const TWO_LINE_CONFIRMATION = {
    ...CONFIRMATION,
    items: [TRAINER_BOX, BOOSTER_BUNDLE],
};
const FIRST_PACKAGE = {
    trackingNumber: "1Z999AA10123456784",
    items: [TRAINER_BOX],
};
const SECOND_PACKAGE = {
    trackingNumber: "1Z999AA10123456793",
    items: [BOOSTER_BUNDLE],
};

test("a partial cancellation removes one line's inventory, until it is undone", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [TWO_LINE_CONFIRMATION]);
    await openOrder(phone);

    await account.deliverEmail(
        buildOrderUpdate("cancel", { items: [BOOSTER_BUNDLE] }),
    );
    await expect(phone.getText("Includes 1 canceled item")).toBeVisible();
    expect(await account.listRows("inventoryItems")).toMatchObject([
        { title: TRAINER_BOX.title },
    ]);

    await phone.pressButton(`Undo cancel of ${BOOSTER_BUNDLE.title}`);
    await expect.poll(() => account.listRows("inventoryItems")).toHaveLength(2);
});

test("opening a new cancellation clears its Dashboard tile", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [CONFIRMATION]);
    await phone.getButton("1 Orders this month").waitFor();
    await account.deliverEmail(buildOrderUpdate("cancel"));

    await phone.pressButton("1 New cancellations");
    await expect
        .poll(() => account.listRows("orders"))
        .toMatchObject([{ hasNewCancellation: false }]);

    await expect(phone.getButton(/…8827.*Canceled/)).toBeVisible();
    await phone.openTab("Home");
    await expect(phone.getButton("0 New cancellations")).toBeVisible();
});

test("undoing a retailer's cancellation restores the order's inventory", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [
        CONFIRMATION,
        buildOrderUpdate("cancel"),
    ]);
    await openOrder(phone);

    await phone.pressButton("Undo cancel");

    await expect
        .poll(() => account.listRows("inventoryItems"))
        .toMatchObject([{ status: "incoming" }]);
    await expect(phone.getButton("Mark canceled")).toBeVisible();
});

test("a split shipment is delivered when its last package is", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [
        TWO_LINE_CONFIRMATION,
        buildOrderUpdate("shipping", FIRST_PACKAGE),
        buildOrderUpdate("shipping", SECOND_PACKAGE),
        buildOrderUpdate("delivery", FIRST_PACKAGE),
    ]);
    await openOrder(phone);
    await expect(phone.getButton(/of 2 UPS …6784 Delivered/)).toBeVisible();
    await phone.pressButton("Back");
    await expect(getStatusChip(phone, "1 Shipped")).toBeVisible();

    await account.deliverEmail(buildOrderUpdate("delivery", SECOND_PACKAGE));

    await expect(getStatusChip(phone, "1 Delivered")).toBeVisible();
});

test("an edit survives a rescan", async ({ phone }) => {
    const account = await signInWithMail(phone, [CONFIRMATION]);
    await openOrder(phone);
    await phone.pressButton("Edit order");
    await phone.fillField("Item name", "Prismatic box");
    await phone.fillField("Order total", "125");
    await phone.pressButton("Save order");
    await expect
        .poll(() => account.listRows("orders"))
        .toMatchObject([{ total: "125.00" }]);

    await account.deliverEmail(CONFIRMATION, { scan: false });
    await account.deliverEmail(buildOrderUpdate("shipping", FIRST_PACKAGE));

    await expect(phone.getButton(/Package 1 of 1/)).toBeVisible();
    await expect(phone.getText("Prismatic box")).toBeVisible();
    await expect(phone.getText("$125.00")).toHaveCount(2);
});

test("a deleted order stays deleted when more of its mail arrives", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [CONFIRMATION]);
    await openOrder(phone);
    await phone.pressButton("Delete order");
    await phone.pressButton("Delete");
    await expect.poll(() => account.listRows("orders")).toEqual([]);

    await account.deliverEmail(buildOrderUpdate("shipping", FIRST_PACKAGE), {
        scan: false,
    });
    await account.deliverEmail({
        ...CONFIRMATION,
        orderNumber: "102003410001",
    });

    await expect(phone.getButton(/…0001/)).toBeVisible();
    await expect(getStatusChip(phone, "1 All")).toBeVisible();
});

test("held mail becomes an order once it is accepted in Review", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [
        { ...CONFIRMATION, isJunk: true },
    ]);
    await phone.openMenuEntry("Review");
    await expect(phone.getText("Held mail")).toBeVisible();
    expect(await account.listRows("orders")).toEqual([]);

    await phone.pressButton("Accept");
    await phone.pressButton("See orders");

    await expect(phone.getButton(/…8827/)).toBeVisible();
});

test("an order whose amounts disagree waits in Review until it is checked", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [
        { ...CONFIRMATION, total: "200.00" },
    ]);
    await phone.openMenuEntry("Review");

    await phone.pressButton("Check order");
    await phone.pressButton("Looks right");
    await phone.pressButton("Back");

    await expect(phone.getText("Nothing to review")).toBeVisible();
    await expect
        .poll(() => account.listRows("orders"))
        .toMatchObject([{ needsReview: false }]);
});

test("an order can be started from an email that was not understood", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [buildOrderUpdate("unknown")]);
    await phone.openMenuEntry("Review");

    await phone.pressButton("Start an order");
    await phone.fillField("Item name", "Switch 2 Bundle");
    await phone.fillField("Price each", "499.99");
    await phone.pressButton("Save order");

    await expect(phone.getText("“A note about your order”")).toBeVisible();
    await expect
        .poll(() => account.listRows("orders"))
        .toMatchObject([{ retailer: "Target", total: "499.99" }]);
});
