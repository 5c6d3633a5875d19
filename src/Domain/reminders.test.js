import { buildReminder } from "../../test/factories/alerts";
import { buildPackage } from "../../test/factories/packages";
import { getInstant } from "./dates";
import { buildReminderMessages, getReminderInstant } from "./reminders";

const TIME_ZONE = "America/New_York";

const buildInstant = (dayOfMonth, time) =>
    getInstant(`2026-11-${dayOfMonth}`, time, TIME_ZONE);

function getDueInstant(packageFields, reminderFields) {
    return getReminderInstant({
        reminder: buildReminder(reminderFields),
        parcel: buildPackage(packageFields),
        now: buildInstant(19, "09:41"),
        timeZone: TIME_ZONE,
    });
}

test("the default is 18:00 on the ETA in the team's time zone", () => {
    expect(getDueInstant({ eta: "2026-11-21" })).toBe("2026-11-21T23:00:00Z");
});

test("a chosen time ignores the ETA", () => {
    const remindAt = buildInstant(20, "08:00");

    expect(getDueInstant({ eta: "2026-11-21" }, { remindAt })).toBe(remindAt);
});

test.each([
    { eta: null },
    { eta: "2026-11-18" },
    { eta: "2026-11-19", status: "exception" },
])("the default waits for a package with %j", fields => {
    expect(getDueInstant(fields)).toBeNull();
});

test.each([
    ["14:10", buildInstant(18, "18:00")],
    ["18:00", buildInstant(18, "18:30")],
    ["19:45", buildInstant(18, "20:15")],
    ["21:30", buildInstant(19, "09:00")],
])("a delivery at %s is due at %s", (time, expected) => {
    const fields = {
        status: "delivered",
        eta: "2026-11-21",
        deliveredAt: buildInstant(18, time),
    };

    expect(getDueInstant(fields)).toBe(expected);
});

test("a reminder set days after the delivery is due that evening", () => {
    const fields = {
        status: "delivered",
        deliveredAt: buildInstant(16, "12:00"),
    };

    expect(
        getDueInstant(fields, { createdAt: buildInstant(19, "09:00") }),
    ).toBe(buildInstant(19, "18:00"));
});

test("a store pickup counts from when it became ready", () => {
    const fields = {
        isStorePickup: true,
        status: "out_for_delivery",
        lastEventAt: buildInstant(18, "19:00"),
    };

    expect(getDueInstant(fields)).toBe(buildInstant(18, "19:30"));
});

test("reminders due at the same instant share one message", () => {
    const pickups = ["Home", "Home", "Garage"].map(placeLabel => ({
        dueAt: buildInstant(19, "18:00"),
        parcel: buildPackage({
            placeLabel,
            deliveredAt: buildInstant(19, "09:00"),
        }),
    }));

    expect(buildReminderMessages(pickups)).toMatchObject([
        { title: "Time to pick up", body: "3 packages · Home · Garage" },
    ]);
});

test("a message has no amount or street address", () => {
    const parcel = buildPackage({
        itemTitle: "Apple $100 Gift Card",
        placeLabel: "418 Alder Row",
    });

    const [{ body }] = buildReminderMessages([
        { dueAt: buildInstant(19, "18:00"), parcel },
    ]);

    expect(body).not.toMatch(/100|Alder/);
});
