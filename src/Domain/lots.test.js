import { countDaysInStock, getLotStatus } from "./lots";

const CALENDAR = { today: "2026-11-19", timeZone: "America/Los_Angeles" };

test.each([
    [{ quantity: 1, status: "in_stock" }, "In stock"],
    [{ quantity: 1, status: "incoming" }, "Incoming"],
    [{ quantity: 0, soldQuantity: 1, hasReturns: 1 }, "Sold"],
    [{ quantity: 0, soldQuantity: 0, hasReturns: 1 }, "Returned"],
    [{ quantity: 0, soldQuantity: 0, hasReturns: 0 }, "Written off"],
])("the lot %j is %s", (lot, expectedLabel) => {
    expect(getLotStatus(lot).label).toBe(expectedLabel);
});

test("days in stock count from the team's day of delivery", () => {
    const lot = {
        purchasedOn: "2026-11-01",
        deliveredAt: "2026-11-10T02:00:00Z",
    };

    expect(countDaysInStock(lot, CALENDAR)).toBe(10);
});

test("without a delivery, days in stock count from the purchase", () => {
    expect(countDaysInStock({ purchasedOn: "2026-11-01" }, CALENDAR)).toBe(18);
});
