import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import {
    buildAlert,
    buildAlertPreferences,
    buildAlerts,
    buildReminder,
} from "../../../test/factories/alerts";
import { buildOrder } from "../../../test/factories/orders";
import { buildPackage } from "../../../test/factories/packages";
import { createTestPush } from "../../../test/push";
import { pressButton, renderApp } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

test("Mark all read clears the bell's badge", async () => {
    await renderApp({
        rows: {
            alerts: buildAlerts(3),
            alertPreferences: [buildAlertPreferences()],
        },
    });

    await pressButton("Alerts, 3 new");
    await pressButton("Mark all read");
    await pressButton("Back");

    expect(
        await screen.findByRole("button", { name: "Alerts" }),
    ).toBeOnTheScreen();
});

test("an alert opens its order and becomes read", async () => {
    const { database } = await renderApp({
        rows: { alerts: [buildAlert()], orders: [buildOrder()] },
        route: "Alerts",
    });

    await pressButton(/Order canceled/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: "OrderDetail",
        params: { orderId: "order-1" },
    });
    expect(await listMutations(database)).toMatchObject([
        { entity: "alerts", changedFields: { isRead: true } },
    ]);
});

async function openDueReminder() {
    await renderApp({
        rows: {
            packages: [buildPackage()],
            reminders: [buildReminder({ remindAt: "2026-11-18T23:00:00Z" })],
        },
    });
    await pressButton("Alerts, 1 new");
}

test("a due reminder is listed", async () => {
    await openDueReminder();

    expect(screen.getByText("Time to pick up")).toBeOnTheScreen();
});

test("Done removes a due reminder", async () => {
    await openDueReminder();

    await pressButton("Done");

    expect(screen.getByText("No alerts yet")).toBeOnTheScreen();
});

test("Turn on prompts first, and then opens the phone's settings", async () => {
    const push = createTestPush({ isAllowed: false });
    await renderApp({ services: { push }, route: "Settings" });

    await pressButton("Turn on");
    await pressButton("Turn on");

    expect(push.register).toHaveBeenCalledTimes(1);
    expect(push.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
    ["Deliveries", { mutedKinds: ["delivery"] }],
    ["Pickup reminders", { hasPickupReminders: false }],
    ["Email me a copy", { hasEmailCopy: true }],
])("the setting %s is saved for the member", async (name, changedFields) => {
    const { database } = await renderApp({
        rows: { alertPreferences: [buildAlertPreferences()] },
        route: "Settings",
    });

    await pressButton(name, "switch");

    expect(await listMutations(database)).toMatchObject([
        { entityId: "member-1", changedFields },
    ]);
});
