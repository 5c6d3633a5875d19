import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildLot } from "../../../test/factories/inventory";
import { buildRefund, buildSale } from "../../../test/factories/sales";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { getLot } from "../../Database/lots";

function openSale(rows, handlers) {
    return renderApp({
        handlers,
        rows: {
            inventoryItems: [buildLot()],
            sales: [buildSale({ buyerCity: "Portland" })],
            ...rows,
        },
        route: "SaleDetail",
        params: { saleId: "sale-1" },
    });
}

test("a sale advances through its ship states and can go back", async () => {
    const { database } = await openSale();

    await pressButton("Mark packed");
    await pressButton("Mark shipped");
    await pressButton("Shipping status: Shipped");
    await pressButton("To pack", "radio");

    const mutations = await listMutations(database);
    expect(
        mutations.map(({ changedFields }) => changedFields.shipState),
    ).toEqual(["packed", "shipped", "to_pack"]);
});

test.each([
    ["Edit sale", "Edit sale"],
    [/1 sold on eBay/, "Item"],
    [/No linked order/, "Edit purchase"],
])("%s opens the screen %s", async (buttonName, expectedTitle) => {
    await openSale();

    await pressButton(buttonName);

    expect(
        screen.getByRole("heading", { name: expectedTitle }),
    ).toBeOnTheScreen();
});

test("adding the missing cost shows the profit", async () => {
    await openSale({ inventoryItems: [buildLot({ unitCost: null })] });

    await pressButton("Add cost");
    await fillField("Cost per unit", "10");
    await pressButton("Save purchase");

    expect(await screen.findByText("110% return")).toBeOnTheScreen();
});

test("deleting a sale puts its units back", async () => {
    const { database } = await openSale();

    await pressButton("Delete sale");
    await pressButton("Delete");

    expect(await getLot(database, "lot-1")).toMatchObject({ quantity: 2 });
});

describe("refunds", () => {
    test("a full refund with restock shows its loss", async () => {
        await openSale();

        await pressButton("Log refund");
        await pressButton("Put back in stock", "switch");
        await pressButton("Save refund");

        expect(
            await screen.findByRole("button", { name: /1 restocked/ }),
        ).toHaveTextContent(/−\$16\.00/);
    });

    test("a partial refund suggests its share of the fees", async () => {
        const { database } = await openSale();

        await pressButton("Log refund");
        await fillField("Amount refunded", "15");
        await pressButton("Save refund");

        const [{ changedFields }] = await listMutations(database);
        expect(changedFields).toEqual({
            saleId: "sale-1",
            amount: "15.00",
            returnedFees: "2.00",
            refundedOn: "2026-11-19",
            restocks: [],
        });
    });

    test("a second refund cannot exceed what is left", async () => {
        await openSale({ refunds: [buildRefund({ amount: 2000 })] });

        await pressButton("Log refund");
        await fillField("Amount refunded", "10.01");
        await pressButton("Save refund");

        expect(screen.getByRole("alert")).toHaveTextContent(
            "That’s more than is left to refund.",
        );
    });

    test("a fully refunded sale offers no refund and no success card", async () => {
        await openSale({ refunds: [buildRefund()] });

        expect(screen.getByText("Profit after refunds")).toBeOnTheScreen();
        expect(
            screen.queryByRole("button", { name: /Log refund|success card/ }),
        ).toBeNull();
    });

    test("editing a refund queues only the edited field", async () => {
        const { database } = await openSale({
            refunds: [buildRefund({ refundedOn: "2026-11-19" })],
        });

        await pressButton(/1 restocked/);
        await pressButton("Put back in stock", "switch");
        await pressButton("Save refund");

        const [{ changedFields }] = await listMutations(database);
        expect(changedFields).toEqual({ restocks: [] });
    });

    test("a rejected refund is corrected in its own form", async () => {
        const error = { message: "Too much.", fields: {} };
        const handlePush = jest.fn(() => ({
            results: [{ status: "rejected", error, row: null }],
        }));
        await openSale({}, { "POST /sync": handlePush });
        await pressButton("Log refund");
        await pressButton("Save refund");

        await pressButton("Review");
        await pressButton("Correct");
        await fillField("Amount refunded", "5");
        await pressButton("Save refund");

        const [{ body }] = handlePush.mock.lastCall;
        expect(body.mutations).toMatchObject([
            {
                action: "create",
                changedFields: {
                    saleId: "sale-1",
                    amount: "5.00",
                    restocks: [],
                },
            },
        ]);
    });

    test("deleting a refund undoes its restock", async () => {
        const { database } = await openSale({ refunds: [buildRefund()] });

        await pressButton(/1 restocked/);
        await pressButton("Delete refund");
        await pressButton("Delete");

        expect(await getLot(database, "lot-1")).toMatchObject({ quantity: 1 });
    });

    test("a restock that was sold again cannot be undone", async () => {
        await openSale({
            sales: [buildSale(), buildSale({ id: "sale-2", quantity: 2 })],
            refunds: [buildRefund()],
        });

        await pressButton(/1 restocked/);

        expect(
            await screen.findByText(/restocked units have left again/),
        ).toBeOnTheScreen();
        expect(
            screen.queryByRole("button", { name: "Delete refund" }),
        ).toBeNull();
    });
});

describe("success card", () => {
    test("sharing hands the captured image to the share sheet", async () => {
        const { services } = await openSale();

        await pressButton("Share success card");
        await pressButton("Amber", "radio");
        await pressButton("Share image");

        expect(services.fileSharing.shareFiles).toHaveBeenCalledWith({
            mimeType: "image/png",
            files: [
                {
                    name: "flipcrate-success.png",
                    content: "cG5n",
                    encoding: "base64",
                },
            ],
        });
    });

    test("it shows the profit and no address", async () => {
        await openSale();

        await pressButton("Share success card");

        expect(screen.getByText("+$11.00")).toBeOnTheScreen();
        expect(screen.queryByText(/Portland/)).toBeNull();
    });

    test("with the privacy eye on, amounts stay hidden until they are switched on", async () => {
        await openSale();
        await pressButton("Hide private details");

        await pressButton("Share success card");
        expect(screen.queryByText(/\$/)).toBeNull();

        await pressButton("Show dollar amounts", "switch");
        expect(screen.getByText("+$11.00")).toBeOnTheScreen();
    });
});
