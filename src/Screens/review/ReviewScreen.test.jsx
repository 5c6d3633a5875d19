import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildLot } from "../../../test/factories/inventory";
import {
    buildOrderRows,
    buildRefundEmail,
    buildSourceEmail,
} from "../../../test/factories/orders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

const HELD_EMAIL = buildSourceEmail({
    reviewState: "held",
    reviewReason: "held",
});
const PURCHASE_ROWS = {
    ...buildOrderRows([{ items: [{}, { title: "151 Bundle" }] }]),
    inventoryItems: [
        buildLot({ orderItemId: "order-1-item-1" }),
        buildLot({
            id: "lot-2",
            title: "151 Bundle",
            orderItemId: "order-1-item-2",
        }),
    ],
};

function openReview(email, otherRows) {
    return renderApp({
        rows: { sourceEmails: [email], ...otherRows },
        route: "Review",
    });
}

test.each([
    [["Accept"], "accepted"],
    [["Dismiss", "Dismiss email"], "dismissed"],
])("%j makes held mail %s", async (labels, reviewState) => {
    const { database } = await openReview(HELD_EMAIL);

    for (const label of labels) {
        await pressButton(label);
    }

    expect(await listMutations(database)).toMatchObject([
        { changedFields: { reviewState } },
    ]);
    expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
});

test("an order to check opens with its banner", async () => {
    await openReview(
        buildSourceEmail(),
        buildOrderRows([{ needsReview: true }]),
    );

    await pressButton("Check order");

    expect(screen.getByText("Check this order")).toBeOnTheScreen();
});

test("an email that the server could not read says why", async () => {
    const readError = "This email is over 25 MB.";

    await openReview(
        buildSourceEmail({ reviewReason: "not_understood", readError }),
    );

    expect(await screen.findByText(readError)).toBeOnTheScreen();
});

test("an order started from an email is prefilled and linked to it", async () => {
    const { database } = await openReview(
        buildSourceEmail({ reviewReason: "not_understood", orderIds: [] }),
    );

    await pressButton("Start an order");
    await fillField("Item name", "Switch 2");
    await pressButton("Save order");

    const [orderMutation, , emailMutation] = await listMutations(database);
    expect(orderMutation.changedFields).toMatchObject({
        retailer: "Target",
        orderNumber: "102003418827",
        orderedAt: "2026-11-16T15:00:00Z",
    });
    expect(emailMutation.changedFields).toEqual({
        orderIds: [orderMutation.entityId],
        reviewState: "dismissed",
    });
});

test("a refund email prefills the return, and saving it ends the review", async () => {
    const { database } = await openReview(
        buildRefundEmail(8_00, [{ orderItemId: "order-1-item-1" }]),
        PURCHASE_ROWS,
    );

    await pressButton("Record return");
    await pressButton(/^Save/);

    const [{ changedFields }] = await listMutations(database);
    expect(changedFields).toMatchObject({
        inventoryItemId: "lot-1",
        quantity: 1,
        recoveredAmount: "8.00",
        adjustedOn: "2026-11-16",
    });
    expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});

test("a refund email that names no item asks which one went back", async () => {
    await openReview(buildRefundEmail(8_00, []), PURCHASE_ROWS);

    await pressButton("Record return");
    await pressButton("151 Bundle");

    expect(navigationRef.getCurrentRoute().params).toMatchObject({
        inventoryItemId: "lot-2",
        amountRecovered: 8_00,
    });
});

test("the drawer counts what there is to review", async () => {
    await openReview(HELD_EMAIL, buildOrderRows([{ needsReview: true }]));

    await pressButton("Open menu");

    expect(
        screen.getByText("2 to check", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
});

test("the empty state leads to the orders", async () => {
    await renderApp({ route: "Review" });

    await pressButton("See orders");

    expect(navigationRef.getCurrentRoute().name).toBe("Orders");
});
