import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { listMutations } from "../../../test/database";
import { buildOrderRows } from "../../../test/factories/orders";
import {
    fillField,
    flushUpdates,
    pressButton,
    renderApp,
} from "../../../test/renderApp";
import { countNewCancellations } from "../../Database/orders";
import { navigationRef, openRoute } from "../../Routes/navigation";

const ROWS = buildOrderRows([
    { orderedAt: "2026-11-19T14:00:00Z", items: [{ title: "Item A" }] },
    {
        status: "canceled",
        hasNewCancellation: true,
        items: [{ title: "Item B" }],
    },
    {
        status: "shipped",
        orderedAt: "2026-10-05T14:00:00Z",
        items: [{ title: "Item C" }],
    },
]);

function openOrders(params, rows = ROWS) {
    return renderApp({ rows, route: "Orders", params });
}

/** Sorted, because the list recycles its rows in any order. */
function listTitles() {
    return screen
        .queryAllByText(/^Item /)
        .map(text => text.props.children)
        .sort();
}

async function searchOrders(text) {
    await fillField("Search orders", text);
    await flushUpdates();
}

test("a status chip filters the list", async () => {
    await openOrders();
    await pressButton("1 Shipped", "radio");

    expect(listTitles()).toEqual(["Item C"]);
});

test("the All chip removes the status filter", async () => {
    await openOrders();
    await pressButton("1 Shipped", "radio");

    await pressButton("3 All", "radio");

    expect(listTitles()).toEqual(["Item A", "Item B", "Item C"]);
});

test("the month from the route filters the list", async () => {
    await openOrders({ month: "2026-10" });

    expect(listTitles()).toEqual(["Item C"]);
});

test("the month from the route can be removed", async () => {
    await openOrders({ month: "2026-10" });

    await pressButton("Month: October 2026");
    await pressButton("All months", "radio");

    expect(listTitles()).toHaveLength(3);
});

test("a search covers all months", async () => {
    await openOrders({ month: "2026-10" });

    await searchOrders("$130");

    expect(listTitles()).toHaveLength(3);
});

test("a search without results can be cleared", async () => {
    await openOrders();

    await searchOrders("steam deck");
    await pressButton("Clear search");

    expect(listTitles()).toHaveLength(3);
});

test("a filter without results can be cleared", async () => {
    await openOrders({ status: "delivered" });

    await pressButton("Clear filter");

    expect(listTitles()).toHaveLength(3);
});

test("new route params replace the search", async () => {
    await openOrders();
    await searchOrders("steam deck");

    act(() => openRoute("Orders", { status: "shipped" }));
    await flushUpdates();

    expect(listTitles()).toEqual(["Item C"]);
});

test("opening the new cancellations clears their count and keeps them listed", async () => {
    const { database } = await openOrders({ hasNewCancellation: true });
    await flushUpdates();

    expect(await countNewCancellations(database)).toBe(0);
    expect(listTitles()).toEqual(["Item B"]);
});

test("the new cancellations open from the list", async () => {
    await openOrders();
    await pressButton("Show");

    expect(listTitles()).toEqual(["Item B"]);
});

test("Show all leaves the new cancellations", async () => {
    await openOrders();
    await pressButton("Show");

    await pressButton("Show all");

    expect(listTitles()).toHaveLength(3);
});

test.each([
    [{ total: null }, "No total"],
    [{ currency: "EUR" }, "€130.63"],
    [{ items: [{ canceledQuantity: 1 }] }, "Target …8827 · 1 of 2 canceled"],
    [{ items: [] }, "Target order"],
])("an order with %j shows %j", async (fields, expectedText) => {
    await openOrders({}, buildOrderRows([fields]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a long press starts a selection that can be canceled together", async () => {
    const { database } = await openOrders();

    fireEvent(screen.getByText("Item A"), "longPress");
    await pressButton(/Item C/, "checkbox");
    await pressButton("Canceled");
    await pressButton("Mark canceled");

    expect(await listMutations(database)).toMatchObject([
        { entityId: "order-1", changedFields: { status: "canceled" } },
        { entityId: "order-3", changedFields: { status: "canceled" } },
    ]);
    expect(screen.queryAllByRole("checkbox")).toEqual([]);
});

test("marking all delivered leaves a canceled order canceled", async () => {
    await openOrders();

    await pressButton("Select orders");
    await pressButton("Select all");
    await flushUpdates();
    await pressButton("Delivered");
    await pressButton("Mark delivered");

    expect(screen.getByLabelText("2 Delivered")).toBeOnTheScreen();
    expect(screen.getByLabelText("1 Canceled")).toBeOnTheScreen();
});

test("a selection of personal orders can be marked for resale", async () => {
    const { database } = await openOrders(
        {},
        buildOrderRows([{ isPersonal: true }]),
    );

    await pressButton("Select orders");
    await pressButton(/Prismatic/, "checkbox");
    await pressButton("For resale");
    await pressButton("Mark for resale");

    expect(await listMutations(database)).toMatchObject([
        { changedFields: { isPersonal: false } },
    ]);
});

test("Done ends a selection", async () => {
    await openOrders();

    await pressButton("Select orders");
    await pressButton("Done");

    expect(screen.queryAllByRole("checkbox")).toEqual([]);
});

test.each([
    ["owner", "Add inbox", "AddInbox"],
    ["helper", "Add an order", "OrderForm"],
])("the empty list offers the %s %j", async (role, label, expectedRoute) => {
    await renderApp({ role, route: "Orders" });

    await pressButton(label);

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});

test("the drawer counts the new cancellations", async () => {
    await openOrders();

    await pressButton("Open menu");

    expect(
        screen.getByText("1 canceled", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
});

test("pressing the open tab scrolls back to the top", async () => {
    await openOrders();
    const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();

    await pressButton("Orders", "tab");

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
