import { fireEvent, screen } from "@testing-library/react-native";
import { buildExpense } from "../../../test/factories/expenses";
import { buildLot } from "../../../test/factories/inventory";
import { buildSale } from "../../../test/factories/sales";
import { pressButton, renderApp } from "../../../test/renderApp";
import { PAGE_SIZE } from "../../Database/rows";

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const ROWS = {
    inventoryItems: [buildLot()],
    sales: [buildSale()],
    expenses: [buildExpense()],
};

function openProfit(rows) {
    return renderApp({ rows: { ...ROWS, ...rows }, route: "Profit" });
}

test("the month is its sales profit less its expenses", async () => {
    await openProfit();

    expect(screen.getByText("+$5.00")).toBeOnTheScreen();
});

test("the month’s expenses open their list", async () => {
    await openProfit();

    await pressButton(/−\$6\.00/);

    expect(await screen.findByText("Boxes and bubble wrap")).toBeOnTheScreen();
});

test("a column of the chart and the arrows select a month", async () => {
    await openProfit({ expenses: [buildExpense({ date: "2026-03-10" })] });

    fireEvent.press(screen.getByTestId("column-2026-03", INCLUDE_HIDDEN));
    await pressButton("Next month");
    expect(screen.getByText("April")).toBeOnTheScreen();

    await pressButton("Previous month");
    expect(screen.getAllByText("−$6.00")).toHaveLength(2);
});

test("another year can be chosen", async () => {
    await openProfit({ expenses: [buildExpense({ date: "2025-03-10" })] });

    await pressButton("Year: 2026");
    await pressButton("2025", "radio");

    expect(await screen.findByText("No sales in 2025")).toBeOnTheScreen();
    expect(screen.getByText("−$6.00")).toBeOnTheScreen();
});

test("the privacy eye masks the chart’s axis", async () => {
    await openProfit();
    expect(screen.getByText("$4", INCLUDE_HIDDEN)).toBeOnTheScreen();

    await pressButton("Hide private details");

    expect(screen.queryAllByText(/\$\d/, INCLUDE_HIDDEN)).toHaveLength(0);
});

test("sales that need a cost are counted", async () => {
    await openProfit({ inventoryItems: [buildLot({ unitCost: null })] });

    expect(screen.getByText("1 sale needs a cost")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Prismatic/ })).toHaveTextContent(
        /Needs cost/,
    );
});

test("sales that need a cost open on the Sales Board", async () => {
    await openProfit({ inventoryItems: [buildLot({ unitCost: null })] });

    await pressButton("Show");

    expect(
        await screen.findByRole("radio", { name: /^Needs cost/ }),
    ).toBeChecked();
});

test("sorting all items by least profit reaches a loss beyond the first page, which opens", async () => {
    const inventoryItems = [
        buildLot({ id: "lot-kobe", title: "Kobe 6", unitCost: 90_00 }),
        ...Array.from({ length: 2 * PAGE_SIZE }, (_, index) =>
            buildLot({ id: `lot-${index}`, title: `Item ${index}` }),
        ),
    ];
    const sales = inventoryItems.map(({ id }) =>
        buildSale({ id: `sale-${id}`, inventoryItemId: id }),
    );
    await openProfit({ inventoryItems, sales });
    await pressButton("See all");
    expect(screen.queryByText("Kobe 6")).toBeNull();

    await pressButton("Least profit", "radio");
    await pressButton(/^Kobe 6/);

    expect(
        await screen.findByRole("button", { name: "Mark sold" }),
    ).toBeOnTheScreen();
});

test("a new team is offered Log Sale", async () => {
    await renderApp({ route: "Profit" });

    await pressButton("Log a sale");

    expect(
        await screen.findByRole("button", { name: "Close" }),
    ).toBeOnTheScreen();
});

test.each(["Home", "Profit", "ItemProfits", "Taxes", "Export"])(
    "%s shows no total before the sync is complete",
    async route => {
        await renderApp({
            rows: ROWS,
            route,
            params: { year: "2026" },
            handlers: { "GET /sync": null },
        });

        expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
        expect(screen.queryAllByText(/\$\d|Export CSV/)).toHaveLength(0);
    },
);
