import { buildRefundEmail } from "../../test/factories/orders";
import { listSuggestedReturns } from "./refundEmails";

const LOTS = [
    { orderItemId: "item-1", quantity: 2 },
    { orderItemId: "item-2", quantity: 2 },
];
const TWO_LINE_EMAIL = buildRefundEmail(44_00, [
    { orderItemId: "item-1", unitPrice: "30.00" },
    { orderItemId: "item-2", unitPrice: "5.00", quantity: 2 },
]);

test("a refund of two lines is split by value, and stays open after the first", () => {
    expect(listSuggestedReturns(TWO_LINE_EMAIL, LOTS)).toMatchObject([
        { quantity: 1, amountRecovered: 33_00, resolvesEmail: false },
        { quantity: 2, amountRecovered: 11_00, resolvesEmail: false },
    ]);
});

test("the last line to record resolves the email", () => {
    const lots = [{ ...LOTS[0], quantity: 0 }, LOTS[1]];

    expect(listSuggestedReturns(TWO_LINE_EMAIL, lots)).toMatchObject([
        { lot: LOTS[1], resolvesEmail: true },
    ]);
});

test("a refund is not split between lines without prices", () => {
    const email = buildRefundEmail(44_00, [{ orderItemId: "item-1" }, {}]);

    expect(listSuggestedReturns(email, LOTS)).toMatchObject([
        { lot: LOTS[0], amountRecovered: undefined },
    ]);
});

test("the quantity is at most what the lot has left", () => {
    const email = buildRefundEmail(44_00, [
        { orderItemId: "item-1", quantity: 5 },
    ]);

    expect(listSuggestedReturns(email, LOTS)).toMatchObject([{ quantity: 2 }]);
});
