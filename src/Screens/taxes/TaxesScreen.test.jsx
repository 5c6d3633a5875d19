import { act, screen } from "@testing-library/react-native";
import { buildInbox } from "../../../test/factories/inboxes";
import { buildLot } from "../../../test/factories/inventory";
import { buildOrder, buildRefundEmail } from "../../../test/factories/orders";
import { buildSale } from "../../../test/factories/sales";
import { pressButton, renderApp } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";
import { useSyncStore } from "../../stores/syncStore";

const UNCOSTED_ROWS = {
    inventoryItems: [buildLot({ unitCost: null })],
    sales: [buildSale()],
};
const NEEDS_COST = { filter: "needsCost" };

async function openPreviousYear() {
    await renderApp({
        route: "Taxes",
        rows: {
            inventoryItems: [buildLot({ purchasedOn: "2025-02-01" })],
            sales: [buildSale({ soldAt: "2025-12-31" })],
        },
    });
    await pressButton("Year: 2026");
    await pressButton("2025", "radio");
}

test("a chosen year is summarized", async () => {
    await openPreviousYear();

    expect(await screen.findAllByText("$11.00")).toHaveLength(2);
    expect(screen.getByText("Nothing to fix")).toBeOnTheScreen();
});

test("a chosen year sets the range of its export", async () => {
    await openPreviousYear();

    await pressButton("Export 2025 records");

    expect(
        await screen.findByRole("button", { name: "To: Dec 31, 2025" }),
    ).toBeOnTheScreen();
});

test.each([
    [
        "1 purchase needs a cost",
        UNCOSTED_ROWS,
        { name: "Inventory", params: NEEDS_COST },
    ],
    [
        "1 sale needs a cost",
        UNCOSTED_ROWS,
        { name: "Sales", params: NEEDS_COST },
    ],
    [
        "1 purchase is dated after its sale",
        {
            inventoryItems: [buildLot()],
            sales: [buildSale({ soldAt: "2025-12-31" })],
        },
        { name: "LotForm", params: { inventoryItemId: "lot-1" } },
    ],
    [
        "1 order to review",
        { orders: [buildOrder({ needsReview: true })] },
        { name: "Review" },
    ],
    [
        "1 email to review",
        { sourceEmails: [buildRefundEmail(5_00, [])] },
        { name: "Review" },
    ],
    [
        "1 inbox isn’t scanning",
        { inboxes: [buildInbox({ status: "paused" })] },
        { name: "Inboxes" },
    ],
    [
        "1 inbox has older mail to scan",
        { inboxes: [buildInbox()] },
        { name: "OlderMail", params: { inboxId: "inbox-1" } },
    ],
])(
    "“%s” opens the screen that fixes it",
    async (title, rows, expectedRoute) => {
        await renderApp({ route: "Taxes", rows });

        await pressButton(title);

        expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
    },
);

test("edits that couldn’t be saved are listed, and open", async () => {
    await renderApp({ route: "Taxes", rows: { inventoryItems: [buildLot()] } });
    act(() => useSyncStore.setState({ rejectedCount: 2 }));

    await pressButton("2 edits couldn’t be saved");

    expect(navigationRef.getCurrentRoute().name).toBe("RejectedEdits");
});

test("a helper is told to ask the owner about an inbox", async () => {
    await renderApp({
        route: "Taxes",
        role: "helper",
        rows: { inboxes: [buildInbox()] },
    });

    expect(screen.getByText(/Ask the team’s owner/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /older mail/ })).toBeNull();
});

test("a new team is offered Log Sale", async () => {
    await renderApp({ route: "Taxes" });

    await pressButton("Log a sale");

    expect(navigationRef.getCurrentRoute().name).toBe("LogSale");
});
