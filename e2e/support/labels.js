import { createLot, getPastDay } from "./sales";

/** Creates an unshipped sale with a buyer's address, and returns its ID. */
export async function createSaleToShip(account, fields) {
    const lot = await createLot(account, {
        variant: "Sealed",
        barcode: "012345678905",
    });
    const sale = await account.createRow("sales", {
        inventoryItemId: lot.id,
        allocations: [{ inventoryItemId: lot.id, quantity: 2 }],
        quantity: 2,
        price: "279.98",
        platform: "eBay",
        fees: "37.50",
        shippingCost: "5.00",
        soldAt: getPastDay(1),
        buyerName: "Dana Whitlock",
        buyerStreet: "92 Juniper Ct",
        buyerCity: "Portland",
        buyerState: "OR",
        buyerPostalCode: "97211",
        ...fields,
    });
    return sale.id;
}

export async function fillParcel(
    phone,
    { weight = "3.5", boxSize = "12 × 9 × 8" } = {},
) {
    await phone.fillField("Weight", weight);
    await phone.fillField("Box size", boxSize);
    await phone.page.keyboard.press("Enter");
    await phone.getText("Cheapest").waitFor();
}

export function getDrawnPdfPage(phone) {
    return phone.page
        .getByRole("img", { name: "Shipping label" })
        .frameLocator("iframe")
        .locator("canvas");
}
