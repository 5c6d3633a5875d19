import { openTestDatabase } from "../../test/database";
import { buildLabel } from "../../test/factories/labels";
import { buildPackage } from "../../test/factories/packages";
import { buildSale } from "../../test/factories/sales";
import { listLabels } from "./labels";
import { PAGE_SIZE } from "./rows";
import {
    countUnshipped,
    findShipmentByNumber,
    listUnlabeled,
    listUnshipped,
    listUnshippedByBarcode,
} from "./shipments";

const listIds = rows => rows.map(row => row.id);

function buildSales(shipState, count) {
    return Array.from({ length: count }, (_, index) =>
        buildSale({ id: `${shipState}-${100 + index}`, shipState }),
    );
}

async function readAllIds(database, readPage, lastRow = null) {
    const rows = await readPage(database, lastRow);
    const laterIds =
        rows.length === PAGE_SIZE
            ? await readAllIds(database, readPage, rows.at(-1))
            : [];
    return [...listIds(rows), ...laterIds];
}

test.each([0, PAGE_SIZE, PAGE_SIZE + 10])(
    "the pages hold %d sales to pack, then the packed ones",
    async count => {
        const expected = [
            ...buildSales("to_pack", count),
            ...buildSales("packed", 70),
        ];
        const database = await openTestDatabase({
            sales: [...expected, ...buildSales("shipped", 1)],
        });

        expect(await readAllIds(database, listUnshipped)).toEqual(
            listIds(expected),
        );
    },
);

test("only an unshipped sale without a label needs one", async () => {
    const database = await openTestDatabase({
        sales: ["to_pack", "packed", "shipped"].flatMap(shipState =>
            buildSales(shipState, 1),
        ),
        labels: [buildLabel({ saleId: "to_pack-100" })],
    });

    expect(await readAllIds(database, listUnlabeled)).toEqual(["packed-100"]);
    expect(await countUnshipped(database)).toEqual({
        toPack: 1,
        packed: 1,
        unlabeled: 1,
    });
});

test("a UPC read as an EAN finds its unshipped sales, oldest first", async () => {
    const barcode = "012345678905";
    const database = await openTestDatabase({
        sales: [
            buildSale({ id: "newer", barcode }),
            buildSale({ id: "older", barcode, soldAt: "2026-11-01" }),
            buildSale({ id: "shipped", barcode, shipState: "shipped" }),
            buildSale({ id: "unrelated" }),
        ],
    });

    expect(
        listIds(await listUnshippedByBarcode(database, `0${barcode}`)),
    ).toEqual(["older", "newer"]);
});

test("a number that was corrected on the package finds its sale", async () => {
    const trackingNumber = "1Z999AA10123456784";
    const database = await openTestDatabase({
        sales: [buildSale()],
        labels: [buildLabel()],
        packages: [buildPackage({ saleId: "sale-1", trackingNumber })],
    });

    expect(
        await findShipmentByNumber(database, [trackingNumber]),
    ).toMatchObject({ id: "sale-1" });
});

test("the label pages leave out a label whose sale was deleted", async () => {
    const sales = buildSales("shipped", PAGE_SIZE + 2);
    const labels = sales.map(({ id }) => buildLabel({ id, saleId: id }));
    const database = await openTestDatabase({ sales: sales.slice(1), labels });

    expect(await readAllIds(database, listLabels)).toEqual(
        listIds(labels.slice(1)).reverse(),
    );
});
