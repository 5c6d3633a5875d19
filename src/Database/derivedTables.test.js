import fc from "fast-check";
import { openTestDatabase } from "../../test/database";
import { buildAdjustment, buildLot } from "../../test/factories/inventory";
import { buildRefund, buildSale } from "../../test/factories/sales";
import { removeRows, storeRows } from "./rows";
import { getTable } from "./tables";

const DERIVED_TABLE_NAMES = [
    "lotMovements",
    "lotStock",
    "products",
    "inventoryTotals",
    "ledgerEntries",
    "ledgerDays",
    "ledgerProducts",
];

const lotId = fc.constantFrom("lot-1", "lot-2", "lot-3");
const saleId = fc.constantFrom("sale-1", "sale-2");
const titleKey = fc.constantFrom("a|", "b|", "c|");
const day = fc.constantFrom("2025-12-31", "2026-01-01", "2026-02-01");
const quantity = fc.integer({ min: 1, max: 3 });
const portions = fc.uniqueArray(
    fc.record({ inventoryItemId: lotId, quantity }),
    {
        selector: portion => portion.inventoryItemId,
    },
);

const rowsByEntity = {
    inventoryItems: fc
        .record({
            id: lotId,
            title: fc.constantFrom("A", "B", "C"),
            purchasedQuantity: quantity,
            purchasedOn: day,
            unitCost: fc.option(fc.nat(5000)),
            status: fc.constantFrom("in_stock", "incoming"),
        })
        .map(buildLot),
    inventoryAdjustments: fc
        .record({ inventoryItemId: lotId, quantity, adjustedOn: day })
        .map(buildAdjustment),
    productMerges: fc.record({
        id: fc.constantFrom("merge-1", "merge-2"),
        sourceKey: titleKey,
        targetKey: titleKey,
    }),
    // The server accepts only a sale whose own lot is among its allocations.
    sales: fc
        .record({
            id: saleId,
            allocations: portions.filter(({ length }) => length > 0),
            soldAt: day,
        })
        .map(fields => buildSale({ ...fields, ...fields.allocations[0] })),
    refunds: fc
        .record({ saleId, restocks: portions, refundedOn: day })
        .map(buildRefund),
};

const write = fc.oneof(
    ...Object.entries(rowsByEntity).map(([entity, row]) =>
        fc.record({
            entity: fc.constant(entity),
            row,
            isDeletion: fc.constantFrom(false, false, false, true),
        }),
    ),
);

async function deriveTables(writes) {
    const database = await openTestDatabase();
    for (const { entity, row, isDeletion } of writes) {
        await database.runTransaction(transaction =>
            isDeletion
                ? removeRows(transaction, getTable(entity), [row.id])
                : storeRows(transaction, getTable(entity), [row]),
        );
    }
    const rowsByTable = {};
    for (const name of DERIVED_TABLE_NAMES) {
        const rows = await database.execute(`SELECT * FROM ${name}`);
        rowsByTable[name] = rows.map(row => JSON.stringify(row)).sort();
    }
    return rowsByTable;
}

/** Returns one write for each row that `writes` leave, with the rows that others depend on first. */
function listFinalWrites(writes) {
    const lastWrites = [
        ...new Map(writes.map(entry => [entry.row.id, entry])).values(),
    ];
    return Object.keys(rowsByEntity).flatMap(name =>
        lastWrites.filter(
            ({ entity, isDeletion }) => entity === name && !isDeletion,
        ),
    );
}

test("derived tables depend only on the final rows, not on the order of writes", async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(write, { minLength: 20, maxLength: 40 }),
            async writes => {
                expect(await deriveTables(writes)).toEqual(
                    await deriveTables(listFinalWrites(writes)),
                );
            },
        ),
        { seed: 1, numRuns: 20 },
    );
});
