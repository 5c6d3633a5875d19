import { amount, json, scalar } from "../columnTypes";
import { deriveBarcodeKey } from "./inventory";

export const salesTable = {
    name: "sales",
    noun: "sale",
    columns: {
        inventoryItemId: scalar,
        allocations: json,
        title: scalar,
        variant: scalar,
        barcode: scalar,
        quantity: scalar,
        price: amount,
        platform: scalar,
        fees: amount,
        shippingCost: amount,
        soldAt: scalar,
        shipState: scalar,
        shippedAt: scalar,
        buyerName: scalar,
        buyerStreet: scalar,
        buyerCity: scalar,
        buyerState: scalar,
        buyerPostalCode: scalar,
        createdAt: scalar,
    },
    derivedColumns: { barcodeKey: deriveBarcodeKey },
};

export const refundsTable = {
    name: "refunds",
    noun: "refund",
    columns: {
        saleId: scalar,
        amount,
        returnedFees: amount,
        refundedOn: scalar,
        restocks: json,
        createdAt: scalar,
    },
};

export const feeRulesTable = {
    name: "feeRules",
    noun: "fee estimate",
    columns: { platform: scalar, basisPoints: scalar, fixedAmount: amount },
};
