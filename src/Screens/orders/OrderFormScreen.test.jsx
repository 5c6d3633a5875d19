import { fireEvent, screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildOrderRows } from "../../../test/factories/orders";
import { buildPlace } from "../../../test/factories/places";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const ROWS = { ...buildOrderRows([{}]), places: [buildPlace()] };

async function openNewOrderForm() {
    const app = await renderApp({ rows: ROWS, route: "Orders" });
    await pressButton("Add an order");
    await fillField("Retailer", "target");
    await fillField("Item name", "Switch 2");
    return app;
}

async function openEditForm() {
    const app = await renderApp({ rows: ROWS, route: "Orders" });
    await pressButton(/Prismatic/);
    await pressButton("Edit order");
    return app;
}

async function saveOrder(database) {
    await pressButton("Save order");
    return (await listMutations(database)).map(
        ({ action, entity, changedFields }) => [action, entity, changedFields],
    );
}

test("a new order opens with the total of its lines", async () => {
    await openNewOrderForm();

    await pressButton("One more");
    await fillField("Price each", "$1,200.50");
    await fillField("Tax", "8");
    await pressButton("Save order");

    expect(await screen.findByText("2 × $1,200.50")).toBeOnTheScreen();
    expect(screen.getAllByText("$2,409.00")).toHaveLength(2);
});

test("a new order's item has only the fields that the server accepts", async () => {
    const { database } = await openNewOrderForm();

    const [, itemMutation] = await saveOrder(database);

    expect(itemMutation).toEqual([
        "create",
        "orderItems",
        {
            orderId: expect.any(String),
            lineIndex: 0,
            title: "Switch 2",
            variant: "",
            sku: "",
            quantity: 1,
            canceledQuantity: 0,
            unitPrice: null,
        },
    ]);
});

test.each([
    ["Order number", "#1020-0341-8827", "You already have this order."],
    ["Currency", "$", "Use three letters, like USD."],
    ["Discount", "11", "That’s more than the order costs."],
])(
    "%s %j is refused beside its field",
    async (label, text, expectedMessage) => {
        const { database } = await openNewOrderForm();
        await fillField("Price each", "10");

        await fillField(label, text);

        expect(await saveOrder(database)).toEqual([]);
        expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    },
);

test("a refused order number can be saved with another retailer", async () => {
    const { database } = await openNewOrderForm();
    await fillField("Order number", "102003418827");
    await pressButton("Save order");

    await fillField("Retailer", "Walmart");

    expect(await saveOrder(database)).toHaveLength(2);
});

test("more canceled units than ordered are refused", async () => {
    const { database } = await openEditForm();

    await fillField("Canceled units", "3");

    expect(await saveOrder(database)).toEqual([]);
    expect(screen.getByRole("alert")).toHaveTextContent(
        "That’s more than you ordered.",
    );
});

test("an edit sends only the changed fields", async () => {
    const { database } = await openEditForm();

    await fillField("Price each", "54,99");
    await fillField("Order total", "120");
    await pressButton("Place: Home");
    await pressButton("None of my places", "radio");

    expect(await saveOrder(database)).toEqual([
        ["update", "orderItems", { unitPrice: "54.99" }],
        ["update", "orders", { total: "120.00", shipToPlaceId: null }],
    ]);
});

test("a new day keeps the order's local time", async () => {
    const { database } = await openEditForm();

    await pressButton(/^Order date/);
    fireEvent.changeText(screen.getByLabelText("Selected date"), "2026-10-01");

    expect(await saveOrder(database)).toEqual([
        ["update", "orders", { orderedAt: "2026-10-01T14:00:00Z" }],
    ]);
});

test("an item can be replaced by another", async () => {
    const { database } = await openEditForm();

    await pressButton("Remove item 1");
    fireEvent.press(screen.getByLabelText("Remove"));
    await pressButton("Add an item");
    await fillField("Item name", "151 Bundle");

    expect(await saveOrder(database)).toMatchObject([
        [
            "create",
            "orderItems",
            {
                orderId: "order-1",
                title: "151 Bundle",
                lineIndex: 1,
                unitPrice: null,
            },
        ],
        ["delete", "orderItems", {}],
    ]);
});
