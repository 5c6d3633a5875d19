import { expect } from "@playwright/test";
import dayjs from "dayjs";
import { readFile } from "node:fs/promises";
import { parseCsv } from "../../test/csv";
import { createLot } from "./sales";

export const LAST_YEAR = String(dayjs().year() - 1);

/** Last year: a sale from two lots, a refund with a restock, a return and an expense. It nets 26.40. */
export async function createTradingYear(account) {
    const oldLot = await createLot(account, {
        purchasedOn: `${LAST_YEAR - 1}-12-31`,
    });
    const { id: inventoryItemId } = await createLot(account, {
        purchasedOn: `${LAST_YEAR}-02-01`,
        purchasedQuantity: 4,
        unitCost: "12.00",
    });
    const sale = await account.createRow("sales", {
        inventoryItemId,
        quantity: 3,
        allocations: [
            { inventoryItemId: oldLot.id, quantity: 2 },
            { inventoryItemId, quantity: 1 },
        ],
        price: "120.00",
        platform: "eBay",
        fees: "16.65",
        shippingCost: "12.50",
        soldAt: `${LAST_YEAR}-03-10`,
    });
    await account.createRow("refunds", {
        saleId: sale.id,
        amount: "40.00",
        returnedFees: "5.55",
        refundedOn: `${LAST_YEAR}-04-02`,
        restocks: [{ inventoryItemId, quantity: 1 }],
    });
    await account.createRow("inventoryAdjustments", {
        inventoryItemId,
        kind: "return",
        quantity: 1,
        recoveredAmount: "8.00",
        adjustedOn: `${LAST_YEAR}-05-05`,
    });
    await account.createRow("expenses", {
        category: "Supplies",
        amount: "6.00",
        date: `${LAST_YEAR}-12-31`,
        note: "=Pokémon sleeves",
    });
}

export async function addExpense(phone, amount) {
    await phone.openMenuEntry("Expenses");
    await phone.pressButton("Add expense");
    await phone.fillField("Amount", amount);
    await phone.fillField("Note", "Boxes");
    await phone.pressButton("Save expense");
    await expect(phone.getButton(/^Boxes/)).toBeVisible();
}

export function chooseOption(phone, name) {
    return phone.page.getByRole("radio", { name }).click();
}

export async function chooseYear(phone, year) {
    await phone.pressButton(/^Year:/);
    await chooseOption(phone, year);
}

/** Presses Export, and returns the records of its six files by data set. */
export async function exportEverything(phone) {
    const downloads = [];
    phone.page.on("download", download => downloads.push(download));
    await phone.pressButton("Export CSV");
    await expect.poll(() => downloads.length).toBe(6);

    const recordsByDataSet = {};
    for (const download of downloads) {
        const [, dataSet] = download.suggestedFilename().split("-");
        recordsByDataSet[dataSet] = parseCsv(
            await readFile(await download.path(), "utf8"),
        );
    }
    return recordsByDataSet;
}
