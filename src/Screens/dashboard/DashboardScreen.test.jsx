import { screen } from "@testing-library/react-native";
import { buildInbox } from "../../../test/factories/inboxes";
import { buildOrderRows } from "../../../test/factories/orders";
import { buildPackage } from "../../../test/factories/packages";
import { pressButton, renderApp, TEST_INSTANT } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

const CANCELED_ORDER = {
    retailer: "Walmart",
    status: "canceled",
    canceledAt: TEST_INSTANT,
    hasNewCancellation: true,
};

const ROWS = {
    ...buildOrderRows([CANCELED_ORDER, CANCELED_ORDER, { needsReview: true }]),
    inboxes: [
        buildInbox({
            status: "revoked",
            provider: "imap",
            imapHost: "imap.example.com",
        }),
    ],
    packages: [
        buildPackage({
            id: "package-1",
            status: "out_for_delivery",
            eta: "2026-11-19",
        }),
        buildPackage({ id: "package-2", status: "exception" }),
    ],
};

test.each([
    ["3 Orders this month", { name: "Orders", params: { month: "2026-11" } }],
    ["0 In transit", { name: "PackageGroup", params: { group: "inTransit" } }],
    ["1 Arriving today", { name: "PackageGroup", params: { group: "today" } }],
    [
        "2 New cancellations",
        { name: "Orders", params: { hasNewCancellation: true } },
    ],
    [
        /Walmart canceled 2 orders/,
        { name: "Orders", params: { hasNewCancellation: true } },
    ],
    [
        /1 delivery problem/,
        { name: "PackageGroup", params: { group: "exception" } },
    ],
    [/1 thing to review/, { name: "Review" }],
    ["Reconnect", { name: "ImapForm" }],
    ["See all", { name: "PackageGroup", params: { group: "today" } }],
])("%s opens %j", async (label, expectedRoute) => {
    await renderApp({ rows: ROWS });

    await pressButton(label);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

test("cancellations from several retailers name none of them", async () => {
    await renderApp({
        rows: buildOrderRows([
            CANCELED_ORDER,
            { ...CANCELED_ORDER, retailer: "Nike" },
        ]),
    });

    expect(screen.getByText("2 orders canceled")).toBeOnTheScreen();
});

test("a helper is not offered to reconnect an inbox", async () => {
    await renderApp({ role: "helper", rows: ROWS });

    expect(
        screen.getByText("Ask the team’s owner to check it"),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Reconnect")).not.toBeOnTheScreen();
});

test.each([
    ["owner", "Add inbox", "AddInbox"],
    ["owner", "Add a place", "PlaceForm"],
    ["helper", "Add an order by hand", "OrderForm"],
])("without orders, the %s's %j opens %s", async (role, label, routeName) => {
    await renderApp({ role });

    await pressButton(label);

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
});
