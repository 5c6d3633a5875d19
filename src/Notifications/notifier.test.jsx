import { act, cleanup, screen } from "@testing-library/react-native";
import {
    buildAlert,
    buildAlertPreferences,
    buildAlerts,
    buildReminder,
} from "../../test/factories/alerts";
import { buildInbox } from "../../test/factories/inboxes";
import { buildPackage } from "../../test/factories/packages";
import { buildPage } from "../../test/factories/session";
import { createTestPush } from "../../test/push";
import { flushUpdates, pressButton, renderApp } from "../../test/renderApp";
import { stopRuntime } from "../runtime";
import { useSessionStore } from "../stores/sessionStore";
import { useSyncStore } from "../stores/syncStore";
import { runBackgroundSync } from "./backgroundSync";

const DELIVERY_FIELDS = {
    kind: "delivery",
    orderId: null,
    packageId: "package-1",
    title: "Delivered to Home",
    groupTitle: "packages delivered to Home",
};

/** Renders the app, whose next sync receives `server.nextPage`. */
async function startPhone({ firstPage, rows, ...pushOptions } = {}) {
    const push = createTestPush(pushOptions);
    const server = { nextPage: firstPage };
    const sendPage = () => {
        const page = buildPage(server.nextPage);
        server.nextPage = undefined;
        return page;
    };
    const { services } = await renderApp({
        rows,
        services: { push },
        handlers: { "GET /sync": sendPage },
    });

    async function pullChanges(changes, pageFields) {
        server.nextPage = { changes, ...pageFields };
        await act(() =>
            useSyncStore.getState().replica.syncEngine.synchronize(),
        );
        await flushUpdates();
    }

    const listTitles = () => push.shownMessages.map(({ title }) => title);
    return { push, server, services, pullChanges, listTitles };
}

function buildReminderRows() {
    return {
        packages: [buildPackage({ eta: "2026-11-19" })],
        reminders: [buildReminder()],
    };
}

describe("alerts", () => {
    test("a new phone shows none of the existing ones", async () => {
        const { listTitles } = await startPhone({
            firstPage: { changes: { alerts: [buildAlert()] } },
        });

        expect(listTitles()).toEqual([]);
    });

    test("a full sync shows only those that the phone has not seen", async () => {
        const { pullChanges, listTitles } = await startPhone({
            firstPage: { changes: { alerts: [buildAlert()] } },
        });
        const oldAlert = buildAlert({
            id: "old",
            createdAt: "2026-11-01T12:00:00Z",
        });
        const newAlert = buildAlert({ id: "new", ...DELIVERY_FIELDS });

        await pullChanges(
            { alerts: [oldAlert, buildAlert(), newAlert] },
            { requiresFullSync: true },
        );

        expect(listTitles()).toEqual(["Delivered to Home"]);
    });

    test("background fetch without screens shows a new one, and repeats none", async () => {
        const { server, services, pullChanges, listTitles } =
            await startPhone();
        await pullChanges({ alerts: [buildAlert()] });
        cleanup();
        await stopRuntime();

        server.nextPage = {
            changes: {
                alerts: [
                    buildAlert(),
                    buildAlert({ id: "new", ...DELIVERY_FIELDS }),
                ],
            },
        };
        await runBackgroundSync(services);

        expect(listTitles()).toEqual(["Order canceled", "Delivered to Home"]);
    });

    test("150 cancellations over 15 syncs sound once, in one notification", async () => {
        const { push, pullChanges, listTitles } = await startPhone();
        const alerts = buildAlerts(150);

        while (alerts.length > 0) {
            await pullChanges({ alerts: alerts.splice(0, 10) });
        }

        expect(new Set(push.shownMessages.map(({ id }) => id)).size).toBe(1);
        expect(
            push.shownMessages.filter(({ isSilent }) => !isSilent),
        ).toHaveLength(1);
        expect(listTitles().at(-1)).toBe("150 Target orders canceled");
    });

    test("a muted kind shows nothing", async () => {
        const rows = {
            alertPreferences: [
                buildAlertPreferences({ mutedKinds: ["cancellation"] }),
            ],
        };
        const { pullChanges, listTitles } = await startPhone({ rows });

        await pullChanges({ alerts: [buildAlert()] });

        expect(listTitles()).toEqual([]);
    });

    test("without permission, one shows in the app and opens its package", async () => {
        const { pullChanges, listTitles } = await startPhone({
            isAllowed: false,
            rows: { packages: [buildPackage()] },
        });

        await pullChanges({ alerts: [buildAlert(DELIVERY_FIELDS)] });
        await pressButton("View");

        expect(listTitles()).toEqual([]);
        expect(screen.getByText("Timeline")).toBeOnTheScreen();
    });

    test("a tap that launched the app opens its package", async () => {
        const launchTarget = {
            route: "PackageDetail",
            params: { packageId: "package-1" },
        };

        await startPhone({
            launchTarget,
            rows: { packages: [buildPackage()] },
        });

        expect(screen.getByText("Timeline")).toBeOnTheScreen();
    });

    test("permission is requested once the first inbox is linked", async () => {
        const { push, pullChanges } = await startPhone();
        expect(push.register).not.toHaveBeenCalled();

        await pullChanges({ inboxes: [buildInbox()] });

        expect(push.register).toHaveBeenCalledTimes(1);
    });
});

describe("reminders", () => {
    test("a default one follows a changed ETA", async () => {
        const { push, pullChanges } = await startPhone({
            rows: buildReminderRows(),
        });

        await pullChanges({ packages: [buildPackage({ eta: "2026-11-21" })] });

        expect(push.scheduledMessages).toMatchObject([
            { dueAt: "2026-11-21T23:00:00Z" },
        ]);
    });

    test("a scheduled one is not shown again after its time", async () => {
        const { pullChanges, listTitles } = await startPhone({
            rows: buildReminderRows(),
        });

        jest.setSystemTime(new Date("2026-11-19T23:20:00Z"));
        await pullChanges({
            packages: [
                buildPackage({
                    status: "delivered",
                    deliveredAt: "2026-11-19T22:50:00Z",
                }),
            ],
        });

        expect(listTitles()).toEqual([]);
    });

    test("one that the phone learns of after its time is shown at once", async () => {
        const { pullChanges, listTitles } = await startPhone({
            rows: { packages: [buildPackage()], reminders: [buildReminder()] },
        });

        jest.setSystemTime(new Date("2026-11-19T23:20:00Z"));
        await pullChanges({
            packages: [
                buildPackage({
                    status: "delivered",
                    deliveredAt: "2026-11-19T22:50:00Z",
                }),
            ],
        });
        await pullChanges({});

        expect(listTitles()).toEqual(["Time to pick up"]);
    });

    test("signing out cancels them", async () => {
        const { push } = await startPhone({ rows: buildReminderRows() });
        expect(push.scheduledMessages).toHaveLength(1);

        act(() => {
            useSessionStore.getState().endSession();
        });
        await flushUpdates();

        expect(push.scheduledMessages).toEqual([]);
    });
});
