import { screen } from "@testing-library/react-native";
import { buildOrderRows } from "../../../test/factories/orders";
import { buildPlace } from "../../../test/factories/places";
import { pressButton, renderApp } from "../../../test/renderApp";

const ORDERS = [
    { orderNumber: "1001", status: "shipped" },
    {
        orderNumber: "1002",
        status: "canceled",
        accountEmail: "alias@example.com",
    },
    { orderNumber: "1003", status: "shipped", shipToPlaceId: null },
];

async function expandDrop(orders = ORDERS) {
    await renderApp({
        rows: { ...buildOrderRows(orders), places: [buildPlace()] },
        route: "Drops",
    });
    await pressButton(/Prismatic/);
}

test("a drop shows its stick rate, and spends nothing on canceled orders", async () => {
    await expandDrop();

    expect(screen.getByLabelText("67% stick rate")).toBeOnTheScreen();
    expect(screen.getByText("$261.26")).toBeOnTheScreen();
});

test.each([
    ["3 Placed", ["1003", "1002", "1001"]],
    ["2 Shipped", ["1003", "1001"]],
    [/alias@example\.com/, ["1002"]],
    [/Other addresses/, ["1003"]],
])("%s opens the orders %j", async (label, expectedNumbers) => {
    await expandDrop();

    await pressButton(label);

    const subtitles = screen.getAllByText(/^Target 100/);
    expect(subtitles.map(text => text.props.children.match(/\d+/)[0])).toEqual(
        expectedNumbers,
    );
});

test("a long list of accounts expands", async () => {
    await expandDrop(
        [1, 2, 3, 4, 5, 6, 7].map(number => ({
            accountEmail: `alias${number}@example.com`,
        })),
    );

    await pressButton("Show all 7");

    expect(screen.getAllByText(/^alias/)).toHaveLength(7);
});

test("the privacy eye hides the spend and the accounts", async () => {
    await expandDrop();

    await pressButton("Hide private details");

    expect(screen.queryAllByText(/\$|example\.com/)).toEqual([]);
});

test("the success card shows the spend", async () => {
    await expandDrop();
    await pressButton("Share success card");

    expect(screen.getByText("$261.26")).toBeOnTheScreen();
});

test("the success card can leave out the spend", async () => {
    await expandDrop();
    await pressButton("Share success card");

    await pressButton(/amounts/, "switch");

    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
    expect(screen.queryByText("$261.26")).toBeNull();
});

test("a single order is no drop, and the empty state leads to it", async () => {
    await renderApp({ rows: buildOrderRows([{}]), route: "Drops" });

    await pressButton("See orders");

    expect(screen.getByLabelText("1 All")).toBeOnTheScreen();
});
