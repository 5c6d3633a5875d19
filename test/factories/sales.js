export function buildSale({
    inventoryItemId = "lot-1",
    quantity = 1,
    ...fields
} = {}) {
    return {
        id: "sale-1",
        inventoryItemId,
        allocations: [{ inventoryItemId, quantity }],
        title: "Prismatic Evolutions ETB",
        variant: "",
        barcode: "",
        quantity,
        price: 3000,
        platform: "eBay",
        fees: 400,
        shippingCost: 500,
        soldAt: "2026-11-19",
        shipState: "to_pack",
        shippedAt: null,
        buyerName: "",
        buyerStreet: "",
        buyerCity: "",
        buyerState: "",
        buyerPostalCode: "",
        createdAt: "2026-11-19T14:41:00Z",
        ...fields,
    };
}

export function buildRefund(fields) {
    return {
        id: "refund-1",
        saleId: "sale-1",
        amount: 3000,
        returnedFees: 400,
        refundedOn: "2026-12-03",
        restocks: [{ inventoryItemId: "lot-1", quantity: 1 }],
        createdAt: "2026-12-03T14:41:00Z",
        ...fields,
    };
}
