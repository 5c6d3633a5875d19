import { openTestDatabase } from "../../test/database";
import { buildOrderRows, buildSourceEmail } from "../../test/factories/orders";
import { countReviewEntries, listReviewEntries } from "./review";
import { PAGE_SIZE } from "./rows";

test.each([
    ["held", "held", 1],
    ["held", "accepted", 0],
    ["not_understood", "accepted", 1],
    ["refund", "accepted", 1],
    ["refund", "dismissed", 0],
    [null, "accepted", 0],
    [null, "held", 0],
])(
    "an email with reason %s and state %s counts %i",
    async (reviewReason, reviewState, expectedCount) => {
        const database = await openTestDatabase({
            sourceEmails: [buildSourceEmail({ reviewReason, reviewState })],
        });

        expect(await countReviewEntries(database)).toBe(expectedCount);
    },
);

test("the second page finishes one kind and continues with the next", async () => {
    const sourceEmails = Array.from({ length: PAGE_SIZE + 1 }, (value, index) =>
        buildSourceEmail({
            id: `email-${index}`,
            reviewReason: "held",
            reviewState: "held",
        }),
    );
    const database = await openTestDatabase({
        sourceEmails,
        ...buildOrderRows([{ needsReview: true }, {}]),
    });

    const firstPage = await listReviewEntries(database, null);

    expect(
        await listReviewEntries(database, firstPage[PAGE_SIZE - 1]),
    ).toMatchObject([
        { kind: "held", id: "email-0" },
        { kind: "order", id: "order-1" },
    ]);
});
