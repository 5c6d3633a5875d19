import { createLot, getPastDay, ITEM_TITLE } from "./sales";
import { createOwnerAccount } from "./teams";

/** Creates an unshipped sale with a buyer's address, and returns its ID. */
export async function createSaleToShip(
    account,
    { title = ITEM_TITLE, ...fields } = {},
) {
    const lot = await createLot(account, {
        title,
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

export function createSenderPlace(account) {
    return account.createRow("places", {
        label: "Home",
        addressText: "418 Alder Row, Columbus, OH",
        postalCode: "43215",
    });
}

/** Buys the cheapest label through the API, and returns it. */
export async function buyLabel(account, saleId) {
    const { apiClient } = account;
    const place = await createSenderPlace(account);
    const { data: rates } = await apiClient.post("/labels/rates", {
        saleId,
        placeId: place.id,
        recipient: {
            name: "Dana Whitlock",
            street: "92 Juniper Ct",
            city: "Portland",
            state: "OR",
            postalCode: "97211",
        },
        parcel: {
            weightPounds: 3.5,
            lengthInches: 12,
            widthInches: 9,
            heightInches: 8,
        },
    });
    return (await apiClient.post("/labels/buy", { rateToken: rates[0].token }))
        .data;
}

/** Returns the bytes of a label that a new team has bought. */
export async function fetchSamplePdf() {
    const account = await createOwnerAccount("basic");
    const { id } = await buyLabel(account, await createSaleToShip(account));
    return (
        await account.apiClient.get(`/labels/${id}/pdf`, {
            responseType: "arraybuffer",
        })
    ).data;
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
