import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildLot } from "../../../test/factories/inventory";
import {
    buildOrder,
    buildOrderItem,
    buildSourceEmail,
} from "../../../test/factories/orders";
import { buildSale } from "../../../test/factories/sales";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { searchProducts } from "../../Database/products";
import { navigationRef } from "../../Routes/navigation";

function openProduct(rows) {
    return renderApp({
        rows: { inventoryItems: [buildLot()], ...rows },
        route: "ProductDetail",
        params: { inventoryItemId: "lot-1" },
    });
}

async function chooseLotAction(label) {
    await pressButton(/Nov 16/);
    await pressButton(label);
}

test("a product shows its days in stock and break-even prices", async () => {
    await openProduct();

    expect(await screen.findByText("$12.04")).toBeOnTheScreen();
    expect(screen.getByText("3")).toBeOnTheScreen();
});

test("a lot opens its source order", async () => {
    await openProduct({
        orders: [buildOrder({ id: "order-1" })],
        orderItems: [buildOrderItem({ id: "item-1", orderId: "order-1" })],
        inventoryItems: [buildLot({ orderItemId: "item-1" })],
    });

    await chooseLotAction("Open order");

    expect(navigationRef.getCurrentRoute().params).toEqual({
        orderId: "order-1",
    });
});

test("Mark sold on a lot sells from that lot", async () => {
    await openProduct({
        inventoryItems: [
            buildLot(),
            buildLot({ id: "older", purchasedOn: "2026-01-01", unitCost: 500 }),
        ],
    });

    await chooseLotAction(/From this purchase only/);

    expect(
        await screen.findByText("2 in stock · $10.00 each"),
    ).toBeOnTheScreen();
});

test("a return suggests the cost of its units as recovered", async () => {
    const { database } = await openProduct();

    await chooseLotAction("Mark returned");
    await pressButton("One more");
    await pressButton("Save return");

    const [{ changedFields }] = await listMutations(database);
    expect(changedFields).toEqual({
        inventoryItemId: "lot-1",
        kind: "return",
        quantity: 2,
        adjustedOn: "2026-11-19",
        recoveredAmount: "20.00",
    });
});

test("a write-off appears as a loss among the product's sales and returns", async () => {
    await openProduct();

    await chooseLotAction("Write off");
    await pressButton("Save write-off");
    await pressButton("Sales and returns", "radio");

    expect(
        screen.getByRole("button", { name: /Written off/ }),
    ).toHaveTextContent(/−\$10\.00/);
});

test("the return of a refund email is prefilled, and dismisses the email", async () => {
    const { database } = await renderApp({
        rows: {
            inventoryItems: [buildLot()],
            sourceEmails: [
                buildSourceEmail({ id: "email-1", reviewState: "accepted" }),
            ],
        },
        route: "AdjustmentForm",
        params: {
            inventoryItemId: "lot-1",
            quantity: 2,
            amountRecovered: 1750,
            day: "2026-11-18",
            sourceEmailId: "email-1",
        },
    });

    await pressButton("Save return");

    expect(await listMutations(database)).toMatchObject([
        {
            changedFields: {
                quantity: 2,
                recoveredAmount: "17.50",
                adjustedOn: "2026-11-18",
            },
        },
        { entityId: "email-1", changedFields: { reviewState: "dismissed" } },
    ]);
});

test("a lot's quantity cannot drop below its sold units", async () => {
    await openProduct({ sales: [buildSale({ quantity: 2 })] });

    await chooseLotAction("Edit purchase");
    await pressButton("One less");

    expect(screen.getByRole("alert")).toHaveTextContent(
        "2 already sold or returned. Enter 2 or more.",
    );
});

test("a lot with a sale is not deleted", async () => {
    await openProduct({ sales: [buildSale()] });

    await chooseLotAction("Delete purchase");

    expect(screen.getByText(/has sales or returns/)).toBeOnTheScreen();
    expect(screen.queryByText("Delete this purchase?")).toBeNull();
});

test("the product stays open after the lot that opened it is deleted", async () => {
    await openProduct({
        inventoryItems: [
            buildLot(),
            buildLot({ id: "older", purchasedOn: "2026-01-01" }),
        ],
    });

    await chooseLotAction("Delete purchase");
    await pressButton("Delete");

    expect(screen.getByRole("button", { name: /each/ })).toHaveTextContent(
        /Jan 1/,
    );
});

test("adding the missing cost shows break-even prices", async () => {
    await openProduct({ inventoryItems: [buildLot({ unitCost: null })] });

    await pressButton("Add cost");
    await fillField("Cost per unit", "10");
    await pressButton("Save purchase");

    expect(await screen.findByText("$12.04")).toBeOnTheScreen();
});

test("a purchase added from the menu joins the product", async () => {
    await openProduct();

    await pressButton("More actions");
    await pressButton(/Add a purchase/);
    await pressButton("Save item");

    expect(await screen.findByText("Needs cost · Nov 19")).toBeOnTheScreen();
});

async function mergeSecondProduct() {
    const { database } = await openProduct({
        inventoryItems: [
            buildLot(),
            buildLot({ id: "lot-2", title: "Elite Trainer Box" }),
        ],
    });
    await pressButton("More actions");
    await pressButton(/Merge with another item/);
    await pressButton(/Elite Trainer Box/);
    await pressButton("Merge");
    return database;
}

test("another product can be merged in", async () => {
    const database = await mergeSecondProduct();

    expect(await searchProducts(database, {}, null)).toHaveLength(1);
});

test("a merged product can be separated again", async () => {
    const database = await mergeSecondProduct();

    await pressButton("Separate");
    await pressButton("Separate items");

    expect(await searchProducts(database, {}, null)).toHaveLength(2);
});
