import { expect } from "@playwright/test";
import dayjs from "dayjs";

export const ITEM_TITLE = "Prismatic Evolutions ETB";

export function getPastDay(dayCount) {
    return dayjs().subtract(dayCount, "day").format("YYYY-MM-DD");
}

/** Creates a lot on the server: by default two units at 10.00, bought 90 days ago. */
export function createLot(account, { ageInDays = 90, ...fields } = {}) {
    return account.createRow("inventoryItems", {
        title: ITEM_TITLE,
        purchasedQuantity: 2,
        purchasedOn: getPastDay(ageInDays),
        unitCost: "10.00",
        ...fields,
    });
}

export async function openProduct(phone) {
    await phone.openTab("Inventory");
    await phone.pressButton(new RegExp(`^${ITEM_TITLE}.*each`));
}

export async function openLogSale(phone) {
    await openProduct(phone);
    await phone.pressButton("Mark sold");
}

export async function fillSale(
    phone,
    { quantity = "1", price = "30", fees = "4", shippingCost = "5" } = {},
) {
    await phone.fillField("Quantity", quantity);
    await phone.fillField("Sale price, total", price);
    await phone.fillField("Fees", fees);
    await phone.fillField("Shipping cost", shippingCost);
}

/** Asserts that the figure beside, above or below `label` is `value`. */
export function expectFigure(phone, label, value) {
    return expect(
        phone
            .getText(label)
            .locator("..")
            .getByText(value, { exact: true })
            .last(),
    ).toBeVisible();
}
