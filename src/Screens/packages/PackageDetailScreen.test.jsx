import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { listMutations } from "../../../test/database";
import { buildReminder } from "../../../test/factories/alerts";
import { buildOrder, buildOrderItem } from "../../../test/factories/orders";
import {
    buildPackage,
    buildTrackingEvent,
} from "../../../test/factories/packages";
import { buildSale } from "../../../test/factories/sales";
import {
    fillField,
    pressButton,
    renderApp,
    TEST_INSTANT,
} from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

const ADDRESS = "60 Depot Ln, Dublin, OH 43017";

function openPackage(fields, rows) {
    return renderApp({
        rows: {
            orders: [buildOrder()],
            orderItems: [buildOrderItem()],
            packages: [
                buildPackage({
                    eta: "2026-11-19",
                    events: [buildTrackingEvent()],
                    ...fields,
                }),
            ],
            ...rows,
        },
        route: "PackageDetail",
        params: { packageId: "package-1" },
    });
}

async function listChanges(database) {
    return (await listMutations(database)).map(
        mutation => mutation.changedFields,
    );
}

async function pressMenuAction(name) {
    await pressButton("More actions");
    await pressButton(name);
}

test("the number is copied without spaces", async () => {
    const { services } = await openPackage();

    await pressButton(/^Copy tracking number/);

    expect(services.clipboard.writeText).toHaveBeenCalledWith(
        "1Z84F2W90391574821",
    );
});

test("the carrier's page opens with the number", async () => {
    Linking.openURL.mockResolvedValue();
    await openPackage();

    await pressButton("Open UPS", "link");

    expect(Linking.openURL).toHaveBeenCalledWith(
        "https://www.ups.com/track?tracknum=1Z84F2W90391574821",
    );
});

test("Mark delivered shows at once", async () => {
    const { database } = await openPackage();

    await pressButton("Mark delivered");

    expect(screen.getByText("Delivered today")).toBeOnTheScreen();
    expect(await listChanges(database)).toEqual([{ status: "delivered" }]);
});

test("Mark not delivered restores the earlier status", async () => {
    const { database } = await openPackage({
        status: "delivered",
        deliveredAt: TEST_INSTANT,
    });

    await pressMenuAction("Mark not delivered");

    expect(await listChanges(database)).toEqual([{ status: "in_transit" }]);
});

test("a linked order brings its contents", async () => {
    await openPackage();

    await pressButton(/Link to an order/);
    await fillField("Search orders", "8827");
    await pressButton(/Prismatic/, "checkbox");
    await pressButton("Done");

    expect(screen.getByText("Target order …8827 · 2 items")).toBeOnTheScreen();
});

test("unchecking an order unlinks it", async () => {
    const { database } = await openPackage({ orderIds: ["order-1"] });

    await pressMenuAction("Link orders");
    await pressButton(/Prismatic/, "checkbox");

    expect(await listChanges(database)).toEqual([{ orderIds: [] }]);
});

test.each([
    ["OrderDetail", { orderIds: ["order-1"] }, /Target order/],
    ["SaleDetail", { direction: "outbound", saleId: "sale-1" }, /Your sale/],
])("a row opens %s", async (expectedRoute, fields, rowName) => {
    await openPackage(fields, { sales: [buildSale({ id: "sale-1" })] });

    await pressButton(rowName);

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});

test("a package without a number can be given one", async () => {
    const { database } = await openPackage({ trackingNumber: "", carrier: "" });

    await pressButton(/Add the tracking number/);
    await fillField("Tracking number", "tba 123456789012");
    await pressButton("Save package");

    expect(await listChanges(database)).toEqual([
        { trackingNumber: "TBA123456789012" },
    ]);
});

test("editing sends only the changed field, and needs no number", async () => {
    const { database } = await openPackage({ trackingNumber: "" });

    await pressMenuAction("Edit package");
    await pressButton(/^Expected day/);
    await fillField("Selected date", "2026-11-21");
    await pressButton("Save package");

    expect(await listChanges(database)).toEqual([{ eta: "2026-11-21" }]);
});

test("a confirmed deletion leaves the screen", async () => {
    const { database } = await openPackage();

    await pressMenuAction("Delete package");
    await pressButton("Delete");

    expect(await listMutations(database)).toMatchObject([{ action: "delete" }]);
    expect(navigationRef.getCurrentRoute().name).toBe("Home");
});

test("an unknown address can be saved as a place", async () => {
    await openPackage({ destinationText: ADDRESS });

    await pressButton(/Save it as a place/);

    expect(screen.getByLabelText("ZIP code")).toHaveDisplayValue("43017");
});

test("the privacy eye hides the address and locations", async () => {
    await openPackage({ destinationText: ADDRESS });

    await pressButton("Hide private details");

    expect(screen.queryAllByText(/, OH/)).toEqual([]);
});

test("an unreachable carrier keeps the timeline", async () => {
    await openPackage({ isTrackingUnreachable: true });

    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByText("Left facility")).toBeOnTheScreen();
});

test("without a tracking backend, email is named as the source", async () => {
    await openPackage();

    expect(
        screen.getByText(/^Updates come from your emails/),
    ).toBeOnTheScreen();
});

describe("the pickup reminder", () => {
    async function chooseTime(time) {
        const app = await openPackage({}, { reminders: [buildReminder()] });
        await pressButton("Change time");
        await pressButton(/At a time you choose/, "radio");
        await pressButton(/^Time/);
        await fillField("Selected time", time);
        return app;
    }

    test("is scheduled for 18:00 on the delivery day", async () => {
        const { services } = await openPackage();

        await pressButton("Pickup reminder", "switch");

        expect(screen.getByText("Today at 6:00 PM")).toBeOnTheScreen();
        expect(services.push.scheduledMessages).toMatchObject([
            { dueAt: "2026-11-19T23:00:00Z" },
        ]);
    });

    test("takes a chosen time", async () => {
        const { services } = await chooseTime("20:15");

        await pressButton("Save reminder");

        expect(services.push.scheduledMessages).toMatchObject([
            { dueAt: "2026-11-20T01:15:00Z" },
        ]);
    });

    test("refuses a time that has passed", async () => {
        await chooseTime("08:00");

        expect(screen.getByRole("alert")).toHaveTextContent(
            "That time has passed. Choose a later one.",
        );
        expect(
            screen.getByRole("button", { name: "Save reminder" }),
        ).toBeDisabled();
    });

    test.each([
        ["Mark picked up", "button"],
        ["Pickup reminder", "switch"],
    ])("is canceled by the %s %s", async (name, role) => {
        const { services } = await openPackage(
            {},
            { reminders: [buildReminder()] },
        );
        expect(services.push.scheduledMessages).toHaveLength(1);

        await pressButton(name, role);

        expect(services.push.scheduledMessages).toEqual([]);
    });
});
