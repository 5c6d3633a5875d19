import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { findLotByBarcode } from "../../Database/barcodes";
import { getProduct } from "../../Database/products";
import { MANAGER_ROLES } from "../../Domain/roles";
import { formatNumber, joinDetails } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import MatchCard from "./MatchCard";

const ProductMatch = ({ record: product, onOpen, onScanNext }) => (
    <MatchCard
        title="Item found"
        status={{
            label: `${formatNumber(product.inStockQuantity)} in stock`,
            tone: product.inStockQuantity > 0 ? "success" : "neutral",
        }}
        action={{ label: "Open item", onPress: onOpen }}
        onScanNext={onScanNext}
    >
        <ListRow
            isMultiline
            leading={<ItemIcon title={product.title} />}
            title={product.title}
            subtitle={joinDetails(
                product.variant,
                product.incomingQuantity > 0 &&
                    `${formatNumber(product.incomingQuantity)} incoming`,
            )}
        />
    </MatchCard>
);

export const productMatchKind = {
    roles: MANAGER_ROLES,
    async findRecord(database, code) {
        const lot = await findLotByBarcode(database, code);
        return lot && getProduct(database, lot.productKey);
    },
    openRecord: ({ inventoryItemId }) =>
        openRoute("ProductDetail", { inventoryItemId }),
    Card: ProductMatch,
};
