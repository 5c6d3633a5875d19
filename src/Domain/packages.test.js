import { buildPackage } from "../../test/factories/packages";
import {
    describeArrival,
    formatPackageSubtitle,
    selectPackedItems,
} from "./packages";

const CALENDAR = { today: "2026-11-19", timeZone: "America/New_York" };

test.each([
    [{ eta: "2026-11-19" }, "Today", "Arrives today"],
    [{ eta: "2026-11-20" }, "Tomorrow", "Arrives tomorrow"],
    [{ eta: "2026-11-21" }, "Sat, Nov 21", "Arrives Sat, Nov 21"],
    [{ eta: "2026-11-17" }, "Due Nov 17", "Was due Nov 17"],
    [{ eta: null }, "No ETA", "No ETA yet"],
    [
        {
            status: "exception",
            events: [{ description: "Delivery attempted" }],
        },
        "Missed you",
        "Delivery problem",
    ],
    [{ status: "exception" }, "Problem", "Delivery problem"],
    [
        { status: "out_for_delivery", isStorePickup: true, eta: "2026-11-17" },
        "Ready",
        "Waiting for you",
    ],
    [
        { status: "delivered", deliveredAt: "2026-11-19T02:00:00Z" },
        "Yesterday",
        "Delivered yesterday",
    ],
])("describeArrival of %j", (fields, label, headline) => {
    expect(describeArrival(buildPackage(fields), CALENDAR)).toMatchObject({
        label,
        headline,
    });
});

test.each([
    [{ placeLabel: "Home" }, "UPS …4821 · Home"],
    [{ direction: "outbound" }, "UPS …4821 · To buyer"],
    [{ carrier: "", trackingNumber: "", isStorePickup: true }, "Store pickup"],
    [{ carrier: "", trackingNumber: "" }, "No tracking number"],
])("formatPackageSubtitle of %j", (fields, expected) => {
    expect(formatPackageSubtitle(buildPackage(fields))).toBe(expected);
});

describe("selectPackedItems", () => {
    const items = [
        { id: "a", quantity: 3, canceledQuantity: 1 },
        { id: "b", quantity: 1, canceledQuantity: 1 },
        { id: "c", quantity: 1, canceledQuantity: 0 },
    ];

    test("keeps the items that the package names", () => {
        expect(selectPackedItems({ orderItemIds: ["c"] }, items)).toMatchObject(
            [{ id: "c" }],
        );
    });

    test("falls back to every unit that is not canceled", () => {
        expect(
            selectPackedItems({ orderItemIds: ["other"] }, items),
        ).toMatchObject([{ id: "a", quantity: 2 }, { id: "c" }]);
    });
});
