import { openTestDatabase, seedRows } from "../../test/database";
import { buildInbox } from "../../test/factories/inboxes";
import { buildLot } from "../../test/factories/inventory";
import { buildOrder, buildRefundEmail } from "../../test/factories/orders";
import { buildSale } from "../../test/factories/sales";
import { getPeriodRange } from "../Domain/periods";
import { listTaxProblems } from "./taxProblems";

async function listProblems(rows, laterRows = {}) {
    const database = await openTestDatabase(rows);
    await seedRows(database, laterRows);
    return listTaxProblems(
        database,
        getPeriodRange("2026"),
        "America/New_York",
    );
}

test.each([
    [
        "uncostedLots",
        {
            inventoryItems: [
                buildLot({ unitCost: null, purchasedOn: "2025-06-01" }),
            ],
        },
    ],
    [
        "uncostedSales",
        {
            inventoryItems: [buildLot({ unitCost: null })],
            sales: [buildSale()],
        },
    ],
    [
        "misdatedLots",
        {
            inventoryItems: [buildLot({ purchasedOn: "2027-01-02" })],
            sales: [buildSale()],
        },
    ],
    [
        "misdatedLots",
        {
            inventoryItems: [buildLot()],
            sales: [buildSale({ soldAt: "2025-12-31" })],
        },
    ],
    ["ordersToReview", { orders: [buildOrder({ needsReview: true })] }],
    ["emailsToReview", { sourceEmails: [buildRefundEmail(5_00, [])] }],
    ["stoppedInboxes", { inboxes: [buildInbox({ status: "revoked" })] }],
    [
        "stoppedInboxes",
        {
            inboxes: [
                buildInbox({
                    status: "paused",
                    lastScanAt: "2027-02-01T00:00:00Z",
                }),
            ],
        },
    ],
    ["unscannedMail", { inboxes: [buildInbox()] }],
])("%s is reported (case %#)", async (kind, rows) => {
    expect(await listProblems(rows)).toContainEqual(
        expect.objectContaining({ kind, count: 1 }),
    );
});

test.each([
    [
        "a later lot without a cost",
        {
            inventoryItems: [
                buildLot({ unitCost: null, purchasedOn: "2027-01-01" }),
            ],
        },
    ],
    [
        "a sale before its purchase in one year",
        {
            inventoryItems: [buildLot()],
            sales: [buildSale({ soldAt: "2026-01-01" })],
        },
    ],
    [
        "a personal order to review",
        { orders: [buildOrder({ needsReview: true, isPersonal: true })] },
    ],
    [
        "an inbox paused after the year",
        {
            inboxes: [
                buildInbox({
                    status: "paused",
                    lastScanAt: "2027-02-01T00:00:00Z",
                    scannedSince: "2025-01-01T05:00:00Z",
                }),
            ],
        },
    ],
    [
        "an inbox scanned since January 1",
        { inboxes: [buildInbox({ scannedSince: "2026-01-01T05:00:00Z" })] },
    ],
])("%s is no problem", async (_, rows) => {
    expect(await listProblems(rows)).toEqual([]);
});

describe("a sale that arrives before its misdated lot", () => {
    const rows = {
        sales: [buildSale({ soldAt: "2025-12-31" })],
        inventoryItems: [buildLot()],
    };

    test("names the lot", async () => {
        expect(await listProblems(rows)).toEqual([
            { kind: "misdatedLots", count: 1, inventoryItemId: "lot-1" },
        ]);
    });

    test.each([
        ["sale", { sales: [buildSale()] }],
        ["lot", { inventoryItems: [buildLot({ purchasedOn: "2025-12-01" })] }],
    ])(
        "is no problem once the date of the %s is corrected",
        async (_, laterRows) => {
            expect(await listProblems(rows, laterRows)).toEqual([]);
        },
    );
});
