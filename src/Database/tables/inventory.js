import {
    getBarcodeKey,
    getTitleKey,
    resolveMerges,
} from "../../Domain/products";
import { amount, scalar } from "../columnTypes";
import { refreshStaleOrders } from "../staleOrders";

export function deriveBarcodeKey({ barcode }) {
    return barcode ? getBarcodeKey(barcode) : null;
}

/** Writes only the aliases that changed, because each write regroups the lots of its title. */
async function updateProductAliases(transaction) {
    const merges = await transaction.execute(
        "SELECT sourceKey, targetKey FROM productMerges ORDER BY createdAt, id",
    );
    const aliases = JSON.stringify([...resolveMerges(merges)]);
    const aliasRows = "SELECT value ->> 0, value ->> 1 FROM json_each(?)";
    await transaction.execute(
        `DELETE FROM productAliases WHERE (titleKey, productKey) NOT IN (${aliasRows})`,
        [aliases],
    );
    await transaction.execute(
        `INSERT INTO productAliases ${aliasRows} WHERE true ON CONFLICT DO NOTHING`,
        [aliases],
    );
    await refreshStaleOrders(transaction);
}

export const inventoryItemsTable = {
    name: "inventoryItems",
    noun: "inventory item",
    columns: {
        orderItemId: scalar,
        title: scalar,
        variant: scalar,
        barcode: scalar,
        purchasedQuantity: scalar,
        purchasedOn: scalar,
        unitCost: amount,
        status: scalar,
    },
    derivedColumns: { titleKey: getTitleKey, barcodeKey: deriveBarcodeKey },
};

export const inventoryAdjustmentsTable = {
    name: "inventoryAdjustments",
    noun: "return or write-off",
    columns: {
        inventoryItemId: scalar,
        kind: scalar,
        quantity: scalar,
        adjustedOn: scalar,
        recoveredAmount: amount,
    },
};

export const productMergesTable = {
    name: "productMerges",
    noun: "product merge",
    columns: { sourceKey: scalar, targetKey: scalar, createdAt: scalar },
    beforeCommit: updateProductAliases,
};
