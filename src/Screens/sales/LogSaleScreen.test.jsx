import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildLot } from "../../../test/factories/inventory";
import { buildRefund, buildSale } from "../../../test/factories/sales";
import {
    fillField,
    flushUpdates,
    pressButton,
    renderApp,
} from "../../../test/renderApp";
import { getTitleKey } from "../../Domain/products";

const PRICE = "Sale price, total";

function openLogSale({
    params = { productKey: getTitleKey(buildLot()) },
    ...rows
} = {}) {
    return renderApp({
        rows: { inventoryItems: [buildLot()], ...rows },
        route: "LogSale",
        params,
    });
}

async function saveSale(database) {
    await pressButton("Save sale");
    return (await listMutations(database)).at(-1)?.changedFields;
}

test("a sale of a chosen item appears on the board with its payout and profit", async () => {
    const { services } = await renderApp({
        rows: { inventoryItems: [buildLot()] },
        route: "Sales",
    });

    await pressButton("Log a sale");
    await fillField(PRICE, "30");
    await pressButton(/Choose an item/);
    await pressButton(/Prismatic/);
    await fillField("Fees", "4");
    await fillField("Shipping cost", "5");
    await pressButton("Save sale");

    expect(
        screen.getByRole("button", { name: /\$26\.00 payout/ }),
    ).toHaveTextContent(/\+\$11\.00/);
    expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test("a sale without an item is refused", async () => {
    const { database } = await openLogSale({ params: {} });
    await fillField(PRICE, "30");

    expect(await saveSale(database)).toBeUndefined();
    expect(screen.getByRole("alert")).toHaveTextContent(
        "Choose the item you sold.",
    );
});

test.each([
    ["Quantity", "3", "Only 2 in stock. Enter 1 or 2."],
    ["Quantity", "0", "Enter 1 or more."],
    [PRICE, "", "Enter an amount, like 30 or 1,200.50."],
    ["Fees", "-4", "Enter 0 or more."],
])(
    "%s typed as %j is refused with its reason",
    async (label, text, expectedMessage) => {
        const { database } = await openLogSale();
        await fillField(PRICE, "30");
        await fillField(label, text);

        expect(await saveSale(database)).toBeUndefined();
        expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    },
);

test("the fee estimate follows the price and the platform", async () => {
    await openLogSale();

    await fillField(PRICE, "100");
    await pressButton("GOAT", "radio");

    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("14.50");
    expect(screen.getByText("Estimate: 9.5% + $5.00")).toBeOnTheScreen();
    expect(screen.getByText("+$75.50")).toBeOnTheScreen();
});

test("a typed fee is never overwritten", async () => {
    await openLogSale();

    await fillField("Fees", "0");
    await fillField(PRICE, "100");
    await pressButton("StockX", "radio");

    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("0");
    expect(screen.queryByText(/^Estimate/)).toBeNull();
});

test("editing the platform's rule updates the estimate", async () => {
    await openLogSale();
    await fillField(PRICE, "100");

    await pressButton("Edit fee estimates");
    await pressButton(/eBay/);
    await fillField("Percent of price", "8,5%");
    await pressButton("Save estimate");
    await pressButton("Back");
    await flushUpdates();

    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("8.90");
});

test("a sale at 9 pm Pacific on December 31 is dated that day", async () => {
    jest.setSystemTime(new Date("2027-01-01T05:00:00Z"));
    const { database } = await renderApp({
        team: { timeZone: "America/Los_Angeles" },
        rows: { inventoryItems: [buildLot()] },
        route: "LogSale",
        params: { inventoryItemId: "lot-1" },
    });
    await fillField(PRICE, "30");

    expect(await saveSale(database)).toMatchObject({ soldAt: "2026-12-31" });
});

test("a sale from one lot takes no older lot", async () => {
    const { database } = await openLogSale({
        inventoryItems: [
            buildLot(),
            buildLot({ id: "older", purchasedOn: "2026-01-01" }),
        ],
        params: { inventoryItemId: "lot-1" },
    });
    await fillField(PRICE, "30");

    expect((await saveSale(database)).allocations).toEqual([
        { inventoryItemId: "lot-1", quantity: 1 },
    ]);
});

test("another platform's name and the buyer's address are saved", async () => {
    const { database } = await openLogSale();

    await fillField(PRICE, "30");
    await pressButton("Other", "radio");
    await fillField("Platform name", "Poshmark");
    await pressButton("Add buyer address");
    await fillField("City", " Portland ");

    expect(await saveSale(database)).toMatchObject({
        platform: "Poshmark",
        fees: "0.00",
        buyerCity: "Portland",
    });
});

test("a local sale needs no packing", async () => {
    const { database } = await openLogSale();

    await fillField(PRICE, "30");
    await pressButton("Local", "radio");

    expect(await saveSale(database)).toMatchObject({ shipState: "shipped" });
});

describe("editing", () => {
    const params = { saleId: "sale-1" };

    test("the sale of the last units queues only its edited field", async () => {
        const { database } = await openLogSale({
            params,
            sales: [buildSale({ quantity: 2 })],
        });

        await fillField(PRICE, "35");

        expect(await saveSale(database)).toEqual({ price: "35.00" });
    });

    test("a larger quantity keeps the sale's own lot and adds the oldest", async () => {
        const { database } = await openLogSale({
            params,
            inventoryItems: [
                buildLot(),
                buildLot({ id: "older", purchasedOn: "2026-01-01" }),
            ],
            sales: [buildSale()],
        });

        await pressButton("One more");

        expect((await saveSale(database)).allocations).toEqual([
            { inventoryItemId: "lot-1", quantity: 1 },
            { inventoryItemId: "older", quantity: 1 },
        ]);
    });

    test.each([
        [PRICE, "29", "Enter at least what you refunded."],
        [
            "Quantity",
            "1",
            "A refund restocked these units. Edit the refund first.",
        ],
    ])(
        "%s cannot drop below its refund",
        async (label, text, expectedMessage) => {
            const { database } = await openLogSale({
                params,
                sales: [buildSale({ quantity: 2 })],
                refunds: [
                    buildRefund({
                        restocks: [{ inventoryItemId: "lot-1", quantity: 2 }],
                    }),
                ],
            });

            await fillField(label, text);

            expect(await saveSale(database)).toBeUndefined();
            expect(screen.getByRole("alert")).toHaveTextContent(
                expectedMessage,
            );
        },
    );
});
