import { useEffect, useRef } from "react";
import { getProductBarcode } from "../../Database/barcodes";
import { listFeeRules } from "../../Database/feeRules";
import { useLocalQuery } from "../../Database/hooks";
import {
    findOldestStockedLot,
    findUncostedLotId,
    getLot,
} from "../../Database/lots";
import { listMergedTitles } from "../../Database/productMerges";
import { getProduct } from "../../Database/products";

async function readProduct(database, productKey) {
    const product = await getProduct(database, productKey);
    return (
        product && {
            ...product,
            barcode: await getProductBarcode(database, product.inventoryItemId),
            mergedTitles: await listMergedTitles(database, productKey),
            oldestStockedLot: await findOldestStockedLot(database, productKey),
            uncostedLotId: await findUncostedLotId(database, productKey),
            feeRules: await listFeeRules(database),
        }
    );
}

/** Follows the lot `inventoryItemId` through renames and merges, and outlasts its deletion. */
export function useProductQuery(inventoryItemId) {
    const productKeyRef = useRef(null);
    const query = useLocalQuery(
        ["product", inventoryItemId],
        async database => {
            const lot = await getLot(database, inventoryItemId);
            return readProduct(
                database,
                lot?.productKey ?? productKeyRef.current,
            );
        },
    );
    useEffect(() => {
        productKeyRef.current = query.data?.productKey ?? null;
    }, [query.data]);
    return query;
}
