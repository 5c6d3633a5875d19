import { listMutations, openTestDatabase, seedRows } from "../../test/database";
import { buildOrder, buildOrderItem } from "../../test/factories/orders";
import {
    buildPackage,
    buildTrackingEvent,
} from "../../test/factories/packages";
import {
    addOrderPackage,
    deletePackage,
    markPackagesDelivered,
    undoPackageDeliveries,
} from "./packageEdits";
import {
    countPackagesByGroup,
    getPackage,
    listOrderPackages,
    listPackages,
} from "./packages";
import { PAGE_SIZE } from "./rows";

const calendar = { today: "2026-11-19", timeZone: "America/New_York" };
const TEN_DAYS_AGO = "2026-11-10T04:59:00Z";
const NINE_DAYS_AGO = "2026-11-10T05:00:00Z";
const NO_PACKAGES = {
    today: 0,
    inTransit: 0,
    delivered: 0,
    exception: 0,
    stale: 0,
};

test.each([
    ["today", { eta: "2026-11-19", lastEventAt: TEN_DAYS_AGO }],
    ["inTransit", { eta: "2026-11-25", lastEventAt: TEN_DAYS_AGO }],
    ["inTransit", { eta: "2026-11-12", lastEventAt: NINE_DAYS_AGO }],
    ["inTransit", { status: "pending", createdAt: NINE_DAYS_AGO }],
    ["stale", { eta: "2026-11-12", lastEventAt: TEN_DAYS_AGO }],
    ["stale", { createdAt: TEN_DAYS_AGO }],
    [
        "exception",
        { status: "exception", eta: "2026-11-19", lastEventAt: TEN_DAYS_AGO },
    ],
    [
        "delivered",
        { status: "delivered", eta: "2026-11-19", deliveredAt: TEN_DAYS_AGO },
    ],
])("only the group %s holds a package with %j", async (group, fields) => {
    const database = await openTestDatabase({
        packages: [buildPackage(fields)],
    });

    expect(await countPackagesByGroup(database, { calendar })).toEqual({
        ...NO_PACKAGES,
        [group]: 1,
    });
});

test("the delivered count follows edits and deletions", async () => {
    const database = await openTestDatabase({
        packages: ["a", "b", "c"].map(id => buildPackage({ id })),
    });

    await database.runTransaction(async transaction => {
        await markPackagesDelivered(transaction, ["a", "b", "c"]);
        await undoPackageDeliveries(transaction, ["a"]);
        await deletePackage(transaction, "b");
    });

    expect(await countPackagesByGroup(database, { calendar })).toMatchObject({
        delivered: 1,
    });
});

test("an outbound package is not counted as arriving", async () => {
    const database = await openTestDatabase({
        packages: [buildPackage({ direction: "outbound", eta: "2026-11-19" })],
    });

    expect(await countPackagesByGroup(database, { calendar })).toEqual(
        NO_PACKAGES,
    );
});

test.each([
    ["inTransit", { eta: "2026-11-21" }],
    ["delivered", { status: "delivered", deliveredAt: TEN_DAYS_AGO }],
])("the pages of %s list each package once", async (group, fields) => {
    const ids = Array.from(
        { length: PAGE_SIZE + 5 },
        (_, index) => `package-${index}`,
    );
    const database = await openTestDatabase({
        packages: ids.map(id => buildPackage({ id, ...fields })),
    });

    const firstPage = await listPackages(database, { group, calendar });
    const secondPage = await listPackages(database, {
        group,
        calendar,
        lastRow: firstPage.at(-1),
    });

    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
        ids.sort(),
    );
});

test("a package is not named after a canceled item", async () => {
    const database = await openTestDatabase({
        orders: [buildOrder({ id: "order-1" })],
        orderItems: [
            buildOrderItem({
                id: "a",
                orderId: "order-1",
                lineIndex: 0,
                title: "Canceled",
                quantity: 1,
                canceledQuantity: 1,
            }),
            buildOrderItem({
                id: "b",
                orderId: "order-1",
                lineIndex: 1,
                title: "Shipped",
            }),
        ],
        packages: [buildPackage({ orderIds: ["order-1"] })],
    });

    expect(await getPackage(database, "package-1")).toMatchObject({
        itemTitle: "Shipped",
    });
});

test("an order's packages follow a changed link", async () => {
    const database = await openTestDatabase({
        packages: [buildPackage({ orderIds: ["order-1"] })],
    });

    await seedRows(database, {
        packages: [buildPackage({ orderIds: ["order-2"] })],
    });

    expect(await listOrderPackages(database, "order-1")).toEqual([]);
    expect(await listOrderPackages(database, "order-2")).toMatchObject([
        { id: "package-1" },
    ]);
});

test("adding a tracked number to an order links its package", async () => {
    const parcel = buildPackage({ orderIds: ["order-1"] });
    const database = await openTestDatabase({ packages: [parcel] });

    await database.runTransaction(transaction =>
        addOrderPackage(transaction, {
            orderId: "order-2",
            trackingNumber: parcel.trackingNumber,
        }),
    );

    const [mutation] = await listMutations(database);
    expect(mutation.changedFields).toEqual({
        orderIds: ["order-1", "order-2"],
    });
});

test("adding a number to an order fills in its unnumbered package", async () => {
    const database = await openTestDatabase({
        packages: [buildPackage({ orderIds: ["order-1"], trackingNumber: "" })],
    });

    await database.runTransaction(transaction =>
        addOrderPackage(transaction, {
            orderId: "order-1",
            trackingNumber: "TBA123456789012",
        }),
    );

    expect(await listOrderPackages(database, "order-1")).toMatchObject([
        { id: "package-1", trackingNumber: "TBA123456789012" },
    ]);
});

test("undoing a delivery restores the status of the event before it", async () => {
    const events = ["delivered", "exception", "in_transit"].map(code =>
        buildTrackingEvent({ code }),
    );
    const database = await openTestDatabase({
        packages: [
            buildPackage({
                status: "delivered",
                deliveredAt: TEN_DAYS_AGO,
                events,
            }),
        ],
    });

    await database.runTransaction(transaction =>
        undoPackageDeliveries(transaction, ["package-1"]),
    );

    expect(await getPackage(database, "package-1")).toMatchObject({
        status: "exception",
        deliveredAt: null,
    });
});
