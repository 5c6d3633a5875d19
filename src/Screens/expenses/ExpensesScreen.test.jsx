import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildExpenses } from "../../../test/factories/expenses";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

function openExpenses(fieldSets = []) {
    return renderApp({
        rows: { expenses: buildExpenses(fieldSets) },
        route: "Expenses",
    });
}

async function chooseDate(day) {
    await pressButton(/^Date:/);
    await fillField("Selected date", day);
}

test("a new expense is listed at once and queued", async () => {
    const { database } = await openExpenses();

    await pressButton("Add expense");
    await fillField("Amount", "$1,200.50");
    await fillField("Note", " Unit 114 rent ");
    await pressButton("Storage", "radio");
    await pressButton("Save expense");

    expect(
        await screen.findByRole("button", { name: /Unit 114 rent/ }),
    ).toHaveTextContent(/Storage · Today\$1,200\.50/);
    expect(await listMutations(database)).toMatchObject([
        {
            changedFields: {
                amount: "1200.50",
                category: "Storage",
                date: "2026-11-19",
                note: "Unit 114 rent",
            },
        },
    ]);
});

test("saving an expense of another month opens that month", async () => {
    await openExpenses([{}]);

    await pressButton("Add expense");
    await fillField("Amount", "12,50");
    await chooseDate("2026-09-30");
    await pressButton("Save expense");

    expect(await screen.findByText("Spent in September")).toBeOnTheScreen();
    expect(await screen.findByText("Sep 30")).toBeOnTheScreen();
});

test("an amount of 0 and a future date are refused", async () => {
    await openExpenses();

    await pressButton("Add expense");
    await fillField("Amount", "0");
    await pressButton("Save expense");
    await chooseDate("2026-11-20");

    expect(screen.getByText("Enter an amount above 0.")).toBeOnTheScreen();
    expect(
        screen.getByText("Choose today or an earlier day."),
    ).toBeOnTheScreen();
});

test("an edit sends only the changed field, and keeps an unlisted category", async () => {
    const { database } = await openExpenses([{ category: "Proxies" }]);

    await pressButton(/^Boxes/);
    await fillField("Amount", "7.5");
    await pressButton("Save expense");

    const [{ changedFields }] = await listMutations(database);
    expect(changedFields).toEqual({ amount: "7.50" });
});

test("deleting the only expense shows the empty state", async () => {
    await openExpenses([{}]);

    await pressButton(/^Boxes/);
    await pressButton("Delete expense");
    await pressButton("Delete");

    expect(await screen.findByText("No expenses yet")).toBeOnTheScreen();
});

test("a year shows totals by category and by month", async () => {
    await openExpenses([
        { amount: 1_00 },
        { amount: 2_00, category: "Storage" },
        { amount: 10_00, date: "2026-03-01" },
        { amount: 20_00, date: "2026-03-02", category: "Storage" },
    ]);

    await pressButton("Month or year: November");
    await pressButton(/^All of 2026/, "radio");

    for (const total of ["$33.00", "$11.00", "$22.00", "$3.00", "$30.00"]) {
        expect(await screen.findByText(total)).toBeOnTheScreen();
    }
});
