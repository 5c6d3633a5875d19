export function buildLot(fields) {
    return {
        id: "lot-1",
        orderItemId: null,
        title: "Prismatic Evolutions ETB",
        variant: "",
        barcode: "",
        purchasedQuantity: 2,
        purchasedOn: "2026-11-16",
        unitCost: 1000,
        status: "in_stock",
        ...fields,
    };
}

export function buildAdjustment(fields) {
    return {
        id: "adjustment-1",
        inventoryItemId: "lot-1",
        kind: "return",
        quantity: 1,
        adjustedOn: "2026-11-18",
        recoveredAmount: 800,
        ...fields,
    };
}
