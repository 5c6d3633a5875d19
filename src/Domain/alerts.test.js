import { buildAlert, buildAlerts } from "../../test/factories/alerts";
import { buildAlertMessages } from "./alerts";

const SHOWN_ALERT = buildAlert({
    id: "shown",
    orderId: "shown",
    createdAt: "2026-11-19T14:00:00Z",
    isPending: false,
});

test.each([
    [
        { orderId: "order-1" },
        { route: "OrderDetail", params: { orderId: "order-1" } },
    ],
    [
        { orderId: null, packageId: "package-1" },
        { route: "PackageDetail", params: { packageId: "package-1" } },
    ],
    [{ orderId: null, inboxId: "inbox-1" }, { route: "Inboxes" }],
])("an alert about %j opens its subject", (fields, target) => {
    expect(
        buildAlertMessages([buildAlert({ ...fields, isPending: true })]),
    ).toMatchObject([{ target }]);
});

test("a burst is one message that opens Alerts", () => {
    expect(
        buildAlertMessages(buildAlerts(150, { isPending: true })),
    ).toMatchObject([
        {
            title: "150 Target orders canceled",
            isSilent: false,
            target: { route: "Alerts" },
        },
    ]);
});

test("an alert soon after a shown one updates its notification silently", () => {
    const alert = buildAlert({
        createdAt: "2026-11-19T14:09:00Z",
        isPending: true,
    });

    expect(buildAlertMessages([SHOWN_ALERT, alert])).toMatchObject([
        {
            id: "alert.shown",
            title: "2 Target orders canceled",
            isSilent: true,
        },
    ]);
});

test("an alert long after a shown one is a new notification", () => {
    const alert = buildAlert({
        createdAt: "2026-11-19T14:11:00Z",
        isPending: true,
    });

    expect(buildAlertMessages([SHOWN_ALERT, alert])).toMatchObject([
        { title: "Order canceled", isSilent: false },
    ]);
});

test("two alerts about one order are not counted as two orders", () => {
    expect(
        buildAlertMessages(
            buildAlerts(2, { orderId: "order-1", isPending: true }),
        ),
    ).toMatchObject([{ title: "Order canceled" }]);
});

test("many different alerts share one summary", () => {
    const alerts = buildAlerts(5, { isPending: true }).map(alert => ({
        ...alert,
        groupTitle: alert.id,
    }));

    expect(buildAlertMessages(alerts)).toMatchObject([
        { title: "5 new alerts" },
    ]);
});
