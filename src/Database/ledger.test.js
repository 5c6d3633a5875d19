import { openTestDatabase } from "../../test/database";
import { buildLot } from "../../test/factories/inventory";
import { buildRefund, buildSale } from "../../test/factories/sales";
import { getMonthSummary } from "./ledger";

test("a refund counts in its own month", async () => {
    const database = await openTestDatabase({
        refunds: [buildRefund()],
        sales: [buildSale()],
        inventoryItems: [buildLot()],
    });

    expect((await getMonthSummary(database, "2026-11")).profit).toBe(1100);
    expect((await getMonthSummary(database, "2026-12")).profit).toBe(-1600);
});
