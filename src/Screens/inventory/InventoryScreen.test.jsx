import { screen } from "@testing-library/react-native";
import { buildLot } from "../../../test/factories/inventory";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { findLotByBarcode } from "../../Database/barcodes";

test("40 lots of one box are one row", async () => {
    const inventoryItems = Array.from({ length: 40 }, (value, index) =>
        buildLot({
            id: `lot-${index}`,
            status: index < 30 ? "in_stock" : "incoming",
        }),
    );

    await renderApp({ rows: { inventoryItems }, route: "Inventory" });

    expect(screen.getByRole("button", { name: /Prismatic/ })).toHaveTextContent(
        /\$10\.00 each · 20 incoming× 60In stock/,
    );
});

test("an item added without a cost says that it needs one", async () => {
    await renderApp({ route: "Inventory" });

    await pressButton("Add an item");
    await fillField("Item", "Kobe 6 Protro");
    await fillField("Size or color", "10.5");
    await pressButton("Save item");

    expect(await screen.findByText("Size 10.5 · Needs cost")).toBeOnTheScreen();
});

test("Show all items clears the search and the status", async () => {
    await renderApp({
        rows: { inventoryItems: [buildLot()] },
        route: "Inventory",
    });
    await pressButton(/^Sold/, "radio");
    await fillField("Search inventory", "kobe");

    await pressButton("Show all items");
    await pressButton(/Prismatic/);

    expect(await screen.findByText("Break-even price")).toBeOnTheScreen();
});

describe("a scanned code", () => {
    const barcode = "012345678905";
    const openPicker = () =>
        renderApp({
            rows: { inventoryItems: [buildLot()] },
            route: "AttachBarcode",
            params: { barcode },
        });

    test("is attached to the chosen product", async () => {
        const { database } = await openPicker();

        await pressButton(/Prismatic/);

        expect(await findLotByBarcode(database, `0${barcode}`)).toMatchObject({
            id: "lot-1",
        });
    });

    test("can start a new item", async () => {
        await openPicker();

        await pressButton("Add as a new item");

        expect(screen.getByLabelText("Barcode")).toHaveDisplayValue(barcode);
    });
});
