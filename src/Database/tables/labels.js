import { amount, boolean, scalar } from "../columnTypes";

export const labelsTable = {
    name: "labels",
    noun: "label",
    columns: {
        saleId: scalar,
        packageId: scalar,
        source: scalar,
        carrier: scalar,
        service: scalar,
        trackingNumber: scalar,
        cost: amount,
        isSharedWithPackers: boolean,
        createdAt: scalar,
    },
};
