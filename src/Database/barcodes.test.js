import { listMutations, openTestDatabase } from "../../test/database";
import { buildLot } from "../../test/factories/inventory";
import { buildSale } from "../../test/factories/sales";
import { setProductBarcode } from "./barcodes";
import { getLot } from "./lots";
import { createSale } from "./sales";

const BARCODE = "012345678905";

test("a product's new barcode reaches the lots of its unshipped sales", async () => {
    const database = await openTestDatabase({
        inventoryItems: [buildLot(), buildLot({ id: "lot-2" })],
        sales: [buildSale()],
    });

    await database.runTransaction(transaction =>
        setProductBarcode(transaction, {
            inventoryItemId: "lot-2",
            barcode: BARCODE,
        }),
    );

    expect(await getLot(database, "lot-1")).toMatchObject({ barcode: BARCODE });
});

test("a sale from a later lot gets its product's barcode", async () => {
    const database = await openTestDatabase({
        inventoryItems: [
            buildLot(),
            buildLot({ id: "lot-2", barcode: BARCODE }),
        ],
    });

    await database.runTransaction(transaction =>
        createSale(transaction, buildSale()),
    );

    const [mutation] = await listMutations(database);
    expect(mutation).toMatchObject({
        entityId: "lot-1",
        changedFields: { barcode: BARCODE },
    });
});
