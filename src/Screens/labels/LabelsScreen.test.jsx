import { screen } from "@testing-library/react-native";

import { buildLabel } from "../../../test/factories/labels";
import { buildSale } from "../../../test/factories/sales";
import { pressButton, renderApp } from "../../../test/renderApp";

function openScreen(route, { hasLabelBackend = true, ...options } = {}) {
    return renderApp({
        rows: { sales: [buildSale()] },
        route,
        params: { saleId: "sale-1" },
        handlers: { "GET /capabilities": () => ({ hasLabelBackend }) },
        ...options,
    });
}

test.each([
    [true, "Get a label", "Choose a rate"],
    [false, "Attach a label", "Choose a PDF"],
])(
    "with hasLabelBackend=%s, %j leads to %j",
    async (hasLabelBackend, buttonName, expectedText) => {
        await openScreen("Labels", { hasLabelBackend });

        await pressButton(buttonName);
        await pressButton(/Prismatic Evolutions ETB/);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
);

test("a listed label opens", async () => {
    await openScreen("Labels", {
        rows: { sales: [buildSale()], labels: [buildLabel()] },
    });

    await pressButton(/USPS …0017 · Ground Advantage/);

    expect(
        await screen.findByText("9400 1118 9922 3400 0000 17"),
    ).toBeOnTheScreen();
});

test("the banner leads to the sales that need a label", async () => {
    const sales = [
        buildSale(),
        buildSale({ id: "sale-2", title: "Kobe 6 Protro" }),
    ];
    await openScreen("Labels", { rows: { sales, labels: [buildLabel()] } });

    await pressButton("Show");

    expect(await screen.findByText("Kobe 6 Protro")).toBeOnTheScreen();
});

test("without a backend a sale offers only attaching", async () => {
    await openScreen("SaleDetail", { hasLabelBackend: false });

    expect(await screen.findByText("Attach a label")).toBeOnTheScreen();
    expect(screen.queryByText("Buy a shipping label")).toBeNull();
});

test.each([/Buy a shipping label/, /Attach a label/])(
    "on the free plan %s opens Plan",
    async name => {
        await openScreen("SaleDetail", { team: { plan: "free" } });

        await pressButton(name);

        expect(
            await screen.findByText(/doesn’t include shipping labels/),
        ).toBeOnTheScreen();
    },
);
