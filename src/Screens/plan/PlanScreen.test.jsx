import { screen } from "@testing-library/react-native";
import { HttpError } from "../../../test/http";
import { pressButton, renderApp } from "../../../test/renderApp";
import { billing as deviceBilling } from "../../Device/billing";

async function openPlan({ hasReceiptBackend = true, ...options } = {}) {
    const verifyReceipt = jest.fn(({ body }) => JSON.parse(body.receipt));
    const { services } = await renderApp({
        route: "Plan",
        handlers: {
            "GET /capabilities": () => ({ hasReceiptBackend }),
            "POST /plan/verify": verifyReceipt,
        },
        ...options,
    });
    return { verifyReceipt, billing: services.billing };
}

test("a granted purchase sends its receipt and closes the screen", async () => {
    const { verifyReceipt } = await openPlan();

    await pressButton("Monthly", "radio");
    await pressButton("Upgrade to Business");

    expect(verifyReceipt).toHaveReturnedWith(
        expect.objectContaining({ plan: "business", period: "month" }),
    );
    expect(screen.queryByText("Restore")).toBeNull();
});

test.each(["refused", "canceled"])(
    "a %s purchase sends no receipt",
    async status => {
        const { billing, verifyReceipt } = await openPlan();
        jest.spyOn(billing, "purchase").mockResolvedValue({ status });

        await pressButton("Upgrade to Business");

        expect(verifyReceipt).not.toHaveBeenCalled();
    },
);

test("Retry resends the receipt without buying again", async () => {
    const { billing, verifyReceipt } = await openPlan();
    jest.spyOn(billing, "purchase");
    verifyReceipt.mockRejectedValueOnce(new HttpError(503));
    await pressButton("Upgrade to Business");

    await pressButton("Retry");

    expect(verifyReceipt).toHaveBeenCalledTimes(2);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test("a downgrade is bought only after a confirmation", async () => {
    const { verifyReceipt } = await openPlan();
    await pressButton(/^Basic/, "radio");
    await pressButton("Switch to Basic");
    expect(verifyReceipt).not.toHaveBeenCalled();

    await pressButton("Switch plan");

    expect(screen.getByText("You’re on Basic")).toBeOnTheScreen();
});

test("the current plan cannot be bought again", async () => {
    await openPlan();

    await pressButton(/^Pro/, "radio");

    expect(
        screen.getByRole("button", { name: "This is your plan" }),
    ).toBeDisabled();
});

test("Restore verifies the store account’s subscription", async () => {
    const { billing } = await openPlan();
    await billing.purchase("business.year");

    await pressButton("Restore");

    expect(screen.getByText("You’re on Business")).toBeOnTheScreen();
});

test("Restore says when there is no subscription", async () => {
    await openPlan();

    await pressButton("Restore");

    expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
});

test.each([
    ["a store adapter", { services: { billing: deviceBilling } }],
    ["a receipt backend", { hasReceiptBackend: false }],
])("without %s, purchases are unavailable", async (_, options) => {
    await openPlan(options);

    expect(screen.getByText("Purchases are unavailable")).toBeOnTheScreen();
    expect(screen.queryByText(/^Upgrade to/)).toBeNull();
});

test("prices that failed to load can be requested again", async () => {
    const getProducts = jest.fn().mockRejectedValue(new Error("timeout"));
    await openPlan({ services: { billing: { getProducts } } });

    await pressButton("Retry");

    expect(getProducts).toHaveBeenCalledTimes(2);
});

test("a helper sees the reason but cannot buy", async () => {
    await openPlan({ role: "helper", params: { reason: "Limit reached" } });

    expect(screen.getByText("Limit reached")).toBeOnTheScreen();
    expect(screen.queryByText(/^Upgrade to|^Restore/)).toBeNull();
});

test("an expired plan shows as Free with its end date", async () => {
    await openPlan({ team: { planExpiresAt: "2026-11-03T15:00:00Z" } });

    expect(
        screen.getByText("You’re on Free. Your paid plan ended Nov 3."),
    ).toBeOnTheScreen();
});
