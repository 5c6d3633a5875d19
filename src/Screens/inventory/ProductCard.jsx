import Merge from "lucide-react-native/icons/merge";
import { useState } from "react";
import IconTile from "../../Components/IconTile";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import TextButton from "../../Components/TextButton";
import { useLocalMutation } from "../../Database/hooks";
import { separateTitle } from "../../Database/productMerges";
import { formatProductName, formatVariant } from "../../Domain/products";
import { formatNumber, joinDetails } from "../../Domain/text";

/** A product's name and barcode, and the names that were merged into it. */
const ProductCard = ({ product }) => {
    const [selectedTitle, setSelectedTitle] = useState(null);
    const separation = useLocalMutation(separateTitle);
    return (
        <>
            <RowGroup>
                <ListRow
                    isMultiline
                    leading={<ItemIcon title={product.title} />}
                    title={product.title}
                    subtitle={joinDetails(
                        formatVariant(product.variant),
                        `${formatNumber(product.soldQuantity)} sold`,
                        product.barcode && `Barcode ${product.barcode}`,
                    )}
                />
                {product.mergedTitles.map(mergedTitle => (
                    <ListRow
                        key={mergedTitle.titleKey}
                        leading={<IconTile icon={Merge} tone="neutral" />}
                        title={formatProductName(mergedTitle)}
                        subtitle="Merged in"
                        trailing={
                            <TextButton
                                label="Separate"
                                onPress={() => setSelectedTitle(mergedTitle)}
                            />
                        }
                    />
                ))}
            </RowGroup>
            {selectedTitle && (
                <ConfirmSheet
                    isOpen
                    title="Separate these items?"
                    message={`“${formatProductName(selectedTitle)}” becomes its own item again. Its sales don’t change.`}
                    confirmLabel="Separate items"
                    confirmVariant="primary"
                    onConfirm={() =>
                        separation.mutate({
                            productKey: product.productKey,
                            titleKey: selectedTitle.titleKey,
                        })
                    }
                    onClose={() => setSelectedTitle(null)}
                />
            )}
        </>
    );
};

export default ProductCard;
