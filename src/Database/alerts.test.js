import { listMutations, openTestDatabase, seedRows } from "../../test/database";
import {
    buildAlert,
    buildAlertPreferences,
    buildAlerts,
} from "../../test/factories/alerts";
import {
    countUnreadAlerts,
    listAlerts,
    markAlertRead,
    markAllAlertsRead,
} from "./alerts";
import { PAGE_SIZE } from "./rows";

test("the pages list unread alerts first, and each alert once", async () => {
    const alerts = buildAlerts(2 * PAGE_SIZE + 20).map((alert, index) => ({
        ...alert,
        isRead: index % 2 === 0,
    }));
    const database = await openTestDatabase({ alerts });

    const rows = await listAlerts(database, null);
    rows.push(...(await listAlerts(database, rows.at(-1))));
    rows.push(...(await listAlerts(database, rows.at(-1))));

    expect(new Set(rows.map(({ id }) => id)).size).toBe(alerts.length);
    expect(rows.findIndex(({ isUnread }) => !isUnread)).toBe(alerts.length / 2);
});

test("marking all read is one mutation, and leaves a later alert unread", async () => {
    const database = await openTestDatabase({
        alerts: buildAlerts(3, { createdAt: "2026-11-19T14:00:00Z" }),
        alertPreferences: [buildAlertPreferences()],
    });

    await database.runTransaction(markAllAlertsRead);
    await seedRows(database, {
        alerts: [
            buildAlert({ id: "later", createdAt: "2026-11-19T14:00:01Z" }),
        ],
    });

    expect(await listMutations(database)).toHaveLength(1);
    expect(await countUnreadAlerts(database)).toBe(1);
});

test("an alert of a muted kind is listed as read", async () => {
    const database = await openTestDatabase({
        alerts: [buildAlert()],
        alertPreferences: [
            buildAlertPreferences({ mutedKinds: ["cancellation"] }),
        ],
    });

    expect(await listAlerts(database, null)).toMatchObject([
        { isUnread: false },
    ]);
});

test("reading a deleted alert queues nothing", async () => {
    const database = await openTestDatabase();

    await database.runTransaction(transaction =>
        markAlertRead(transaction, "alert-1"),
    );

    expect(await listMutations(database)).toEqual([]);
});
