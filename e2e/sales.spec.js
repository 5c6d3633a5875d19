import { readFile } from "node:fs/promises";
import {
    createLot,
    expectFigure,
    fillSale,
    openLogSale,
} from "./support/sales";
import { expect, test } from "./support/test";

test("acceptance check 6: Log Sale refuses more than the stock, and shows payout and profit", async ({
    phone,
}) => {
    await createLot(await phone.signIn());
    await openLogSale(phone);

    await fillSale(phone, { quantity: "3" });
    await expect(phone.getText("Only 2 in stock. Enter 1 or 2.")).toBeVisible();
    await expect(phone.getButton("Save sale")).toBeDisabled();

    await phone.fillField("Quantity", "1");
    await phone.pressButton("Save sale");
    await phone.pressButton(/\$26\.00 payout/);
    await expect(phone.getText("Where the money went")).toBeVisible();
    await expectFigure(phone, "Payout", "$26.00");
    await expectFigure(phone, "Profit", "+$11.00");
});

test("one sale takes ten units from the five oldest lots", async ({
    phone,
}) => {
    const account = await phone.signIn();
    for (const unitCost of [10, 11, 12, 13, 14, 15]) {
        await createLot(account, {
            unitCost: String(unitCost),
            ageInDays: 30 - unitCost,
        });
    }
    await openLogSale(phone);
    await expect(phone.getText(/^12 in stock/)).toBeVisible();

    await fillSale(phone, {
        quantity: "10",
        price: "$1,200.00",
        fees: "12,50",
        shippingCost: "30.5",
    });
    await phone.pressButton("Save sale");

    await expectFigure(phone, "Sales profit", "$1,037.00");
    await phone.waitForSync();
    const [sale] = await account.listRows("sales");
    expect(sale).toMatchObject({
        price: "1200.00",
        fees: "12.50",
        shippingCost: "30.50",
    });
    expect(sale.allocations.map(({ quantity }) => quantity)).toEqual([
        2, 2, 2, 2, 2,
    ]);
});

test("the second offline sale of the last unit keeps its values and can be corrected", async ({
    phone,
    secondPhone,
}) => {
    const account = await phone.signIn();
    await createLot(account, { purchasedQuantity: 1 });
    await secondPhone.signIn({ email: account.email });
    for (const [device, price] of [
        [phone, "30"],
        [secondPhone, "45"],
    ]) {
        await openLogSale(device);
        await device.setControls({ isOffline: true });
        await fillSale(device, { price });
        await device.pressButton("Save sale");
        await expect(device.getButton(/payout/)).toBeVisible();
    }

    await phone.setControls({ isOffline: false });
    await phone.waitForSync();
    await secondPhone.setControls({ isOffline: false });
    await secondPhone.pressButton("Review");
    await expect(
        secondPhone.getText(/were already sold or returned/),
    ).toBeVisible();
    await expectFigure(secondPhone, "Price", "$45.00");
    expect(await account.listRows("sales")).toMatchObject([{ price: "30.00" }]);

    await secondPhone.pressButton("Correct");
    await expect(secondPhone.getText("None left in stock.")).toBeVisible();
    await createLot(account, { unitCost: "12.00" });
    await secondPhone.pressButton("Save sale");

    await expectFigure(phone, "Sales profit", "$35.00");
});

test("a success card is shared as a PNG image", async ({ phone }) => {
    await createLot(await phone.signIn());
    await openLogSale(phone);
    await fillSale(phone);
    await phone.pressButton("Save sale");
    await phone.pressButton(/payout/);
    await phone.pressButton("Share success card");

    const downloadEvent = phone.page.waitForEvent("download");
    await phone.pressButton("Share image");

    const image = await readFile(await (await downloadEvent).path());
    expect(image.toString("ascii", 1, 4)).toBe("PNG");
});
