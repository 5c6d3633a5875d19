import {
    buildOrderUpdate,
    CONFIRMATION,
    getStatusChip,
    openOrder,
    signInWithMail,
} from "./support/orders";
import { chooseYear, createTradingYear, LAST_YEAR } from "./support/reports";
import {
    createLot,
    expectFigure,
    getPastDay,
    openProduct,
} from "./support/sales";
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

test("a refund counts in its own month and restocks the unit", async ({
    phone,
}) => {
    const account = await phone.signIn();
    const { id: inventoryItemId } = await createLot(account);
    await account.createRow("sales", {
        inventoryItemId,
        quantity: 1,
        allocations: [{ inventoryItemId, quantity: 1 }],
        price: "30.00",
        platform: "eBay",
        fees: "4.00",
        shippingCost: "5.00",
        soldAt: getPastDay(35),
    });
    await phone.openTab("Sales");
    await phone.pressButton(/payout/);

    await phone.pressButton("Log refund");
    await phone.page.getByRole("switch", { name: "Put back in stock" }).click();
    await phone.pressButton("Save refund");
    await phone.pressButton("Back");

    await expect(phone.getButton(/payout.*\+\$11\.00/)).toBeVisible();
    await expectFigure(phone, "Sales profit", "−$16.00");
    await phone.waitForSync();
    expect(await account.listRows("refunds")).toMatchObject([
        {
            amount: "30.00",
            returnedFees: "4.00",
            restocks: [{ inventoryItemId, quantity: 1 }],
        },
    ]);
});

test("the unrecovered cost of a return reaches this month’s profit", async ({
    phone,
}) => {
    const account = await phone.signIn();
    await createLot(account);
    await openProduct(phone);

    await phone.pressButton(/^No linked order/);
    await phone.pressButton("Mark returned");
    await phone.fillField("Recovered, total", "8");
    await phone.pressButton("Save return");
    await phone.pressButton("Back");

    await expectFigure(phone, "Units in stock", "1");
    await phone.openTab("Sales");
    await expectFigure(phone, "Sales profit", "−$2.00");
    await phone.waitForSync();
    expect(await account.listRows("inventoryAdjustments")).toMatchObject([
        { kind: "return", recoveredAmount: "8.00" },
    ]);
});

test("an edited fee rule sets the break-even price and the estimate, but not a typed fee", async ({
    phone,
}) => {
    const account = await phone.signIn();
    await createLot(account);
    await openProduct(phone);
    await expectFigure(phone, "eBay", "$12.04");

    await phone.pressButton("Edit fees");
    await phone.pressButton(/^eBay/);
    await phone.fillField("Percent of price", "20");
    await phone.pressButton("Save estimate");
    await phone.pressButton("Back");
    await expectFigure(phone, "eBay", "$13.00");

    await phone.pressButton("Mark sold");
    await phone.fillField("Sale price, total", "100");
    await expect(phone.getText("Estimate: 20% + $0.40")).toBeVisible();
    await expectFigure(phone, "Payout", "$79.60");

    await phone.fillField("Fees", "5");
    await phone.fillField("Sale price, total", "200");
    await expectFigure(phone, "Payout", "$195.00");
    await phone.waitForSync();
    expect(await account.listRows("feeRules")).toMatchObject([
        { platform: "eBay", basisPoints: 2000 },
    ]);
});

test("the tax summary lists a year in the order of Schedule C", async ({
    phone,
}) => {
    await createTradingYear(await phone.signIn());

    await phone.openMenuEntry("Taxes");
    await chooseYear(phone, LAST_YEAR);

    for (const [label, amount] of [
        ["Gross receipts", "$120.00"],
        ["Refunds", "$40.00"],
        ["Beginning inventory", "$20.00"],
        ["Purchases", "$40.00"],
        ["Ending inventory", "$36.00"],
        ["Cost of goods sold", "$24.00"],
        ["Platform fees", "$11.10"],
        ["Shipping to buyers", "$12.50"],
        ["Supplies", "$6.00"],
        ["Net profit", "$26.40"],
    ]) {
        await expectFigure(phone, label, amount);
    }
    await expect(phone.getText("Nothing to fix")).toBeVisible();
});

test("the tax summary links to a purchase without a cost", async ({
    phone,
}) => {
    await createLot(await phone.signIn(), {
        unitCost: null,
        purchasedOn: `${LAST_YEAR}-06-01`,
    });

    await phone.openMenuEntry("Taxes");
    await phone.pressButton(/^1 purchase needs a cost/);

    await expect(phone.getButton(/^Prismatic.*Needs cost/)).toBeVisible();
});
