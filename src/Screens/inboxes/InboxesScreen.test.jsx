import { screen, within } from "@testing-library/react-native";
import { buildInbox } from "../../../test/factories/inboxes";
import { buildOrder } from "../../../test/factories/orders";
import { pressButton, renderApp } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

const SECOND_INBOX = buildInbox({ id: "inbox-2", address: "z@example.com" });

/** Returns the requests that the screen sends, as they arrive. */
async function openInboxes(inboxFields, ...otherInboxes) {
    const requests = [];
    const recordRequest = ({ url, body, params }) =>
        requests.push({ url, ...body, ...params });
    await renderApp({
        route: "Inboxes",
        rows: {
            inboxes: [buildInbox(inboxFields), ...otherInboxes],
            orders: [buildOrder({ inboxId: "inbox-1" })],
        },
        handlers: {
            "POST /inboxes/scan": recordRequest,
            "POST /inboxes/inbox-1/scan": recordRequest,
            "DELETE /inboxes/inbox-1": recordRequest,
        },
    });
    return requests;
}

async function chooseAction(name) {
    await pressButton("Inbox actions");
    await pressButton(name);
}

test("an inbox shows its provider, last scan and order count", async () => {
    await openInboxes();

    expect(screen.getByText("Gmail · Last scan 2 min ago")).toBeOnTheScreen();
    expect(screen.getByText("1 order")).toBeOnTheScreen();
});

test("the summary shows the plan's limit", async () => {
    await openInboxes();

    expect(screen.getByText("1 of 25")).toBeOnTheScreen();
});

test("a running scan shows its progress", async () => {
    await openInboxes({
        isScanning: true,
        scanReadCount: 1240,
        scanTotalCount: 2000,
    });

    expect(
        screen.getByText("Gmail · 1,240 of 2,000 emails read"),
    ).toBeOnTheScreen();
    expect(screen.getByText("1 order so far")).toBeOnTheScreen();
});

test("a failed scan shows its reason and can be retried", async () => {
    const requests = await openInboxes({
        status: "error",
        lastError: "Gmail isn’t answering.",
    });

    await pressButton("Try again now");

    expect(screen.getByText("Gmail isn’t answering.")).toBeOnTheScreen();
    expect(requests).toEqual([{ url: "/inboxes/inbox-1/scan" }]);
});

test("a revoked IMAP inbox reconnects through the form", async () => {
    await openInboxes({ status: "revoked", imapHost: "imap.example.com" });

    await chooseAction("Reconnect");

    expect(screen.getByLabelText("Host")).toHaveDisplayValue(
        "imap.example.com",
    );
});

test("a revoked inbox marks the drawer entry", async () => {
    await openInboxes({ status: "revoked" });

    await pressButton("Open menu");

    // The drawer's animation does not run in Jest, so its entries stay hidden.
    const options = { includeHiddenElements: true };
    const drawerEntry = screen
        .getAllByRole("button", options)
        .find(button => within(button).queryByText("Inboxes", options));
    expect(drawerEntry).toHaveTextContent(/Reconnect/);
});

test("an inbox over the plan's limit leads to the plans", async () => {
    await openInboxes({ status: "paused", isPausedByPlan: true });

    await pressButton("Upgrade to keep scanning");

    expect(navigationRef.getCurrentRoute().name).toBe("Plan");
});

test("one inbox can be rescanned", async () => {
    const requests = await openInboxes();

    await chooseAction("Rescan now");

    expect(requests).toEqual([{ url: "/inboxes/inbox-1/scan" }]);
});

test("several inboxes are rescanned in one request", async () => {
    const requests = await openInboxes({}, SECOND_INBOX);

    await pressButton("Rescan all");

    expect(requests).toEqual([{ url: "/inboxes/scan" }]);
});

test("a reopened removal sheet keeps the orders again", async () => {
    const requests = await openInboxes();
    await chooseAction("Remove");
    await pressButton(/Delete the orders/, "radio");
    await pressButton("Cancel");

    await chooseAction("Remove");
    await pressButton("Remove inbox");

    expect(requests).toEqual([
        { url: "/inboxes/inbox-1", deleteOrders: false },
    ]);
});
