import { listFeeRules } from "../../Database/feeRules";
import { getLot, listAvailablePortions } from "../../Database/lots";
import { getProduct } from "../../Database/products";
import { findLatestPlatform, getSale } from "../../Database/sales";
import { getChangedFields, getUpdatedRowId } from "../../Sync/rejections";

/** Returns the name of what is being sold, with the `portions` that the sale may take, or null. */
async function readStock(database, { productKey, lotId, sale }) {
    const product = await getProduct(database, productKey);
    const availablePortions = await listAvailablePortions(database, productKey);
    // An edited sale keeps its own units before it takes others.
    const ownPortions =
        sale?.entry.productKey === productKey ? sale.portions : [];
    return (
        product && {
            title: product.title,
            variant: product.variant,
            portions: [
                ...ownPortions,
                ...availablePortions.filter(
                    ({ inventoryItemId }) =>
                        !lotId || inventoryItemId === lotId,
                ),
            ],
        }
    );
}

/**
 * Reads what Log Sale needs for its route params: `productKey` sells from a product,
 * `inventoryItemId` from one lot, `saleId` edits a sale and `rejectedMutation` corrects one.
 */
export async function readSaleFormData(
    database,
    { productKey, inventoryItemId, saleId, rejectedMutation },
) {
    const editedSaleId = saleId ?? getUpdatedRowId(rejectedMutation);
    const sale = editedSaleId ? await getSale(database, editedSaleId) : null;
    if (editedSaleId && !sale) {
        return null;
    }
    const initialFields = {
        inventoryItemId,
        platform: await findLatestPlatform(database),
        ...sale,
        ...(rejectedMutation && getChangedFields(rejectedMutation)),
    };
    const initialLot = await getLot(database, initialFields.inventoryItemId);
    const stock = await readStock(database, {
        productKey: productKey ?? initialLot?.productKey ?? null,
        lotId: productKey ? null : inventoryItemId,
        sale,
    });
    return {
        sale,
        rejectedMutation,
        initialFields,
        stock,
        feeRules: await listFeeRules(database),
    };
}
