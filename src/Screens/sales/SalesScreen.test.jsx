import { screen } from "@testing-library/react-native";
import { buildAdjustment, buildLot } from "../../../test/factories/inventory";
import { buildSale } from "../../../test/factories/sales";
import {
    fillField,
    flushUpdates,
    pressButton,
    renderApp,
} from "../../../test/renderApp";
import { getLot } from "../../Database/lots";

function openBoard(rows) {
    return renderApp({
        rows: { inventoryItems: [buildLot()], sales: [buildSale()], ...rows },
        route: "Sales",
    });
}

async function openBoardWithUncostedSale() {
    await openBoard({
        inventoryItems: [
            buildLot(),
            buildLot({ id: "lot-2", title: "Kobe 6", unitCost: null }),
        ],
        sales: [
            buildSale(),
            buildSale({ id: "sale-2", inventoryItemId: "lot-2" }),
        ],
    });
}

test("the board counts the sales that need a cost", async () => {
    await openBoardWithUncostedSale();

    expect(screen.getByText("1 sale needs a cost")).toBeOnTheScreen();
});

test("Show lists the sales that need a cost", async () => {
    await openBoardWithUncostedSale();

    await pressButton("Show");
    await flushUpdates();

    expect(screen.getByRole("button", { name: /payout/ })).toHaveTextContent(
        /Kobe 6.*Needs cost/,
    );
});

test("an empty ship state leads back to all sales", async () => {
    await openBoard();

    await pressButton(/^Packed/, "radio");
    await pressButton("Show all sales");
    await pressButton(/payout/);

    expect(await screen.findByText("Where the money went")).toBeOnTheScreen();
});

test("a return on the board can be edited", async () => {
    await openBoard({ inventoryAdjustments: [buildAdjustment()] });

    await pressButton(/\$8\.00 recovered/);
    await fillField("Recovered, total", "3");
    await pressButton("Save return");

    expect(
        await screen.findByRole("button", { name: /\$3\.00 recovered/ }),
    ).toHaveTextContent(/−\$7\.00/);
});

test("deleting a return puts its units back", async () => {
    const { database } = await openBoard({
        inventoryAdjustments: [buildAdjustment()],
    });

    await pressButton(/recovered/);
    await pressButton("Delete return");
    await pressButton("Delete");

    expect(await getLot(database, "lot-1")).toMatchObject({ quantity: 1 });
});
