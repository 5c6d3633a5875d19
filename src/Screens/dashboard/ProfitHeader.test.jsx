import { screen } from "@testing-library/react-native";
import { buildExpense } from "../../../test/factories/expenses";
import { buildLot } from "../../../test/factories/inventory";
import { buildSale } from "../../../test/factories/sales";
import { pressButton, renderApp } from "../../../test/renderApp";

const findHeader = () =>
    screen.findByRole("button", { name: /November profit/ });

test("a new team’s profit is 0", async () => {
    await renderApp();

    expect(await findHeader()).toHaveTextContent(
        /\$0\.00Your first sale will show here/,
    );
});

test("the header opens Profit", async () => {
    await renderApp();

    await pressButton(/November profit/);

    expect(
        await screen.findByText("This year, after expenses"),
    ).toBeOnTheScreen();
});

test("the month’s profit after expenses is compared with last month’s", async () => {
    await renderApp({
        rows: {
            inventoryItems: [buildLot()],
            sales: [
                buildSale(),
                buildSale({ id: "sale-2", soldAt: "2026-10-31" }),
            ],
            expenses: [buildExpense()],
        },
    });

    expect(await findHeader()).toHaveTextContent(/\$5\.00−55%vs October/);
});

test("the month’s sales that need a cost are counted", async () => {
    await renderApp({
        rows: {
            inventoryItems: [buildLot({ unitCost: null })],
            sales: [buildSale()],
        },
    });

    expect(await findHeader()).toHaveTextContent(
        /\$0\.00.*1 sale needs a cost/,
    );
});
