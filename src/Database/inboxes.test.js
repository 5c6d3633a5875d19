import { openTestDatabase } from "../../test/database";
import { buildInbox } from "../../test/factories/inboxes";
import { buildOrder } from "../../test/factories/orders";
import { listFailedInboxes, listInboxes } from "./inboxes";

const inboxes = ["paused", "active", "error", "revoked"].map((status, index) =>
    buildInbox({ id: status, status, address: `${index}@example.com` }),
);

const listIds = rows => rows.map(row => row.id);

test("failed inboxes come first and paused ones last", async () => {
    const database = await openTestDatabase({ inboxes });

    expect(listIds(await listInboxes(database))).toEqual([
        "error",
        "revoked",
        "active",
        "paused",
    ]);
});

test("an inbox counts only its own orders", async () => {
    const database = await openTestDatabase({
        inboxes: [buildInbox()],
        orders: [
            buildOrder({ id: "order-1", inboxId: "inbox-1" }),
            buildOrder({ id: "order-2", inboxId: null }),
        ],
    });

    expect(await listInboxes(database)).toMatchObject([{ orderCount: 1 }]);
});

test("failed inboxes list the revoked before those with an error", async () => {
    const database = await openTestDatabase({ inboxes });

    expect(listIds(await listFailedInboxes(database))).toEqual([
        "revoked",
        "error",
    ]);
});
