import { readFile } from "node:fs/promises";
import { sumColumn } from "../test/csv";
import {
    addExpense,
    chooseOption,
    chooseYear,
    createTradingYear,
    exportEverything,
    LAST_YEAR,
} from "./support/reports";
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

test("acceptance check 7: that sale and an expense of 6 leave the month a profit of 5", async ({
    phone,
}) => {
    await createLot(await phone.signIn());
    await openLogSale(phone);
    await fillSale(phone);
    await phone.pressButton("Save sale");
    await expectFigure(phone, "Sales profit", "$11.00");
    await addExpense(phone, "6");

    await phone.openMenuEntry("Home");
    await phone.pressButton(/profit \$5\.00/);

    await expect(phone.getText("+$5.00")).toBeVisible();
    await expectFigure(phone, "This year, after expenses", "$5.00");
});

test("acceptance check 12: an expense added offline shows at once and syncs after reconnecting", async ({
    phone,
}) => {
    const account = await phone.signIn();
    await phone.setControls({ isOffline: true });

    await addExpense(phone, "6");

    await expectFigure(phone, "Spent this month", "$6.00");
    expect(await account.listRows("expenses")).toEqual([]);

    await phone.setControls({ isOffline: false });
    await phone.waitForSync();

    expect(await account.listRows("expenses")).toMatchObject([
        { category: "Supplies", amount: "6.00", note: "Boxes" },
    ]);
});

test("an offline export adds up to the year on Profit", async ({ phone }) => {
    await createTradingYear(await phone.signIn({ plan: "basic" }));
    await phone.openMenuEntry("Profit");
    await chooseYear(phone, LAST_YEAR);
    await expectFigure(phone, `${LAST_YEAR}, after expenses`, "$26.40");

    await phone.setControls({ isOffline: true });
    await phone.openMenuEntry("Export");
    await chooseOption(phone, "Last year");
    const { sales, expenses, taxes } = await exportEverything(phone);

    expect(sumColumn(sales, "Profit") - sumColumn(expenses, "Amount")).toBe(
        26_40,
    );
    expect(taxes.at(-1)).toMatchObject({
        Description: "Net profit",
        Amount: "26.40",
    });
    expect(expenses).toMatchObject([{ Note: "'=Pokémon sleeves" }]);
});
