import { screen } from "@testing-library/react-native";
import { parseCsv } from "../../../test/csv";
import { buildExpenses } from "../../../test/factories/expenses";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

async function openExport(options) {
    const expenses = buildExpenses([{}, { date: "2026-03-01", amount: 9_00 }]);
    const { services } = await renderApp({
        route: "Export",
        rows: { expenses },
        ...options,
    });
    return services.fileSharing.shareFiles;
}

async function chooseDay(fieldName, day) {
    await pressButton(fieldName);
    await fillField("Selected date", day);
}

test("by default, everything of this year is shared as six files", async () => {
    const shareFiles = await openExport();

    await pressButton("Export CSV");

    const [{ mimeType, files }] = shareFiles.mock.lastCall;
    expect(mimeType).toBe("text/csv");
    expect(files.map(file => file.name)).toEqual(
        Array(6).fill(expect.stringContaining("2026-01-01-to-2026-11-19.csv")),
    );
});

test("a preset and a data set select the rows, which the privacy eye does not mask", async () => {
    const shareFiles = await openExport();

    await pressButton("Hide private details");
    await pressButton("This month", "radio");
    await pressButton(/^Expenses/, "radio");
    await pressButton("Export CSV");

    const [{ files }] = shareFiles.mock.lastCall;
    expect(files.map(file => parseCsv(file.content))).toMatchObject([
        [{ Amount: "6.00" }],
    ]);
});

test("a chosen day replaces the preset", async () => {
    const shareFiles = await openExport();

    await chooseDay(/^To:/, "2026-03-31");
    await pressButton("Export CSV");

    expect(screen.getByRole("radio", { name: "This year" })).not.toBeChecked();
    expect(shareFiles.mock.lastCall[0].files[0].name).toContain(
        "to-2026-03-31",
    );
});

test("a range that ends before it starts is refused", async () => {
    await openExport();

    await chooseDay(/^From:/, "2026-11-20");

    expect(screen.getByText(/ends before it starts/)).toBeOnTheScreen();
    expect(
        screen.getByRole("button", { name: "Nothing in these dates" }),
    ).toBeDisabled();
});

test("a range without rows cannot be exported", async () => {
    await openExport();

    await pressButton("Last year", "radio");

    expect(
        await screen.findByRole("button", { name: "Nothing in these dates" }),
    ).toBeDisabled();
});

test("the Free plan opens the Plan screen instead", async () => {
    const shareFiles = await openExport({ team: { plan: "free" } });

    await pressButton("Export CSV");

    expect(
        await screen.findByText(/The Free plan doesn’t include export/),
    ).toBeOnTheScreen();
    expect(shareFiles).not.toHaveBeenCalled();
});
