// What the two per-item lists share. `row` comes from listProductProfits.
import { formatProductName } from "../../Domain/products";
import { openRoute } from "../../Routes/navigation";

/** A sale can arrive before its lot. */
export function getItemName({ product }) {
    return product ? formatProductName(product) : "Unknown item";
}

/** Null where sales need a cost and no profit is known, because that is not a profit of 0. */
export function getKnownProfit({ profit, needsCostCount }) {
    return needsCostCount > 0 && profit === 0 ? null : profit;
}

export function openProduct({ product }) {
    openRoute("ProductDetail", {
        inventoryItemId: product?.inventoryItemId ?? null,
    });
}
