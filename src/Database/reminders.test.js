import { openTestDatabase } from "../../test/database";
import {
    buildAlertPreferences,
    buildReminder,
} from "../../test/factories/alerts";
import { buildOrder } from "../../test/factories/orders";
import { buildPackage } from "../../test/factories/packages";
import { listPickups } from "./reminders";

const REMINDER = buildReminder({ remindAt: "2026-11-20T14:00:00Z" });
const STORE_PICKUP = buildPackage({
    isStorePickup: true,
    orderIds: ["order-1"],
});

async function listPickupIds(rows) {
    const database = await openTestDatabase({
        reminders: [REMINDER],
        packages: [STORE_PICKUP],
        ...rows,
    });
    const pickups = await listPickups(database, "America/New_York");
    return pickups.map(({ parcel }) => parcel.id);
}

test("pickups are listed earliest first", async () => {
    const earlierReminder = buildReminder({
        id: "reminder-2",
        packageId: "package-2",
        remindAt: "2026-11-20T13:00:00Z",
    });

    const ids = await listPickupIds({
        reminders: [REMINDER, earlierReminder],
        packages: [STORE_PICKUP, buildPackage({ id: "package-2" })],
    });

    expect(ids).toEqual(["package-2", "package-1"]);
});

test.each([
    ["the reminder is done", { reminders: [{ ...REMINDER, done: true }] }],
    ["the package is deleted", { packages: [] }],
    [
        "the store pickup is collected",
        { packages: [{ ...STORE_PICKUP, status: "delivered" }] },
    ],
    [
        "the store pickup is canceled",
        { orders: [buildOrder({ id: "order-1", status: "canceled" })] },
    ],
    [
        "reminders are off",
        {
            alertPreferences: [
                buildAlertPreferences({ hasPickupReminders: false }),
            ],
        },
    ],
])("no pickup is listed once %s", async (name, rows) => {
    expect(await listPickupIds(rows)).toEqual([]);
});
