import {
    buildOrderUpdate,
    CONFIRMATION,
    getStatusChip,
    openOrder,
    signInWithMail,
} from "./support/orders";
import { expect, test } from "./support/test";

test.describe("three orders of one product", () => {
    const confirmations = [
        CONFIRMATION,
        { ...CONFIRMATION, orderNumber: "102003410001" },
        {
            ...CONFIRMATION,
            orderNumber: "102003410002",
            recipient: "alias@example.com",
        },
    ];

    test("form a drop whose counts open their orders", async ({ phone }) => {
        await signInWithMail(phone, [
            ...confirmations,
            buildOrderUpdate("cancel"),
        ]);
        await phone.openMenuEntry("Drops");

        await phone.pressButton(/3\splaced · 1\scanceled 67% stick rate/);
        await expect(phone.getText("$261.26")).toBeVisible();
        await expect(phone.getButton(/alias@example\.com/)).toBeVisible();
        await phone.pressButton("1 Canceled");

        await expect(phone.getButton(/…8827.*Canceled/)).toBeVisible();
        await expect(getStatusChip(phone, "1 All")).toBeVisible();
    });

    test("are marked delivered together", async ({ phone }) => {
        const account = await signInWithMail(phone, confirmations);
        await phone.openTab("Orders");
        await getStatusChip(phone, "3 Confirmed").waitFor();

        await phone.pressButton("Select orders");
        await phone.pressButton("Select all");
        await phone.pressButton("Delivered");
        await phone.pressButton("Mark delivered");

        await expect(getStatusChip(phone, "3 Delivered")).toBeVisible();
        await expect
            .poll(() => account.listRows("inventoryItems"))
            .toMatchObject(Array(3).fill({ status: "in_stock" }));
    });
});

test("a personal order, and its retailer's next one, stay out of inventory", async ({
    phone,
}) => {
    const account = await signInWithMail(phone, [
        CONFIRMATION,
        buildOrderUpdate("shipping", { trackingNumber: "1Z999AA10123456784" }),
    ]);
    await openOrder(phone);

    await phone.page.getByRole("switch", { name: "Personal order" }).click();
    await phone.pressButton("Mark personal");
    await phone.page.getByRole("switch", { name: "Always for Target" }).click();
    await expect.poll(() => account.listRows("retailerRules")).toHaveLength(1);
    await account.deliverEmail({
        ...CONFIRMATION,
        orderNumber: "102003410001",
    });
    await phone.pressButton("Back");

    await expect(phone.getText("Target …0001 · Personal")).toBeVisible();
    expect(await account.listRows("inventoryItems")).toEqual([]);
    expect(await account.listRows("packages")).toHaveLength(1);
});
