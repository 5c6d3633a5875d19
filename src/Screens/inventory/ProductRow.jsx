import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import {
    calculateAverageCost,
    describeUnitCost,
    getProductStatus,
} from "../../Domain/lots";
import { formatVariant } from "../../Domain/products";
import { formatNumber, joinDetails } from "../../Domain/text";
import StockSummary from "./StockSummary";

function describeCost(product, formatAmount) {
    if (product.isAvailable || product.needsCost) {
        return describeUnitCost(calculateAverageCost(product), formatAmount);
    }
    return (
        product.soldQuantity > 0 && `${formatNumber(product.soldQuantity)} sold`
    );
}

const ProductRow = ({ product, onPress }) => {
    const formatAmount = useFormatAmount();
    const { inStockQuantity, incomingQuantity } = product;
    const detail =
        inStockQuantity > 0 && incomingQuantity > 0
            ? `${formatNumber(incomingQuantity)} incoming`
            : product.retailer;
    return (
        <ListRow
            leading={<ItemIcon title={product.title} />}
            title={product.title}
            subtitle={joinDetails(
                formatVariant(product.variant),
                describeCost(product, formatAmount),
                detail,
            )}
            subtitleLineCount={2}
            trailing={
                <StockSummary
                    quantity={inStockQuantity || incomingQuantity}
                    status={getProductStatus(product)}
                />
            }
            onPress={onPress}
        />
    );
};

export default ProductRow;
