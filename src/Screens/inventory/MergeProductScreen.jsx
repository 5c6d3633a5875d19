import Merge from "lucide-react-native/icons/merge";
import { useState } from "react";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { showToast } from "../../Components/toasts";
import { useLocalMutation } from "../../Database/hooks";
import { mergeProducts } from "../../Database/productMerges";
import { formatProductName } from "../../Domain/products";
import ProductPicker from "./ProductPicker";

const MergeProductScreen = ({ navigation, route }) => {
    const { productKey, productName } = route.params;
    const [selectedProduct, setSelectedProduct] = useState(null);
    const merging = useLocalMutation(mergeProducts, {
        onSuccess() {
            showToast("Items merged");
            navigation.goBack();
        },
    });

    return (
        <>
            <ProductPicker
                title="Merge items"
                criteria={{ excludedKey: productKey }}
                banner={{
                    icon: Merge,
                    title: productName,
                    message: "Choose the same item under another name.",
                }}
                emptyMessage="This is the only item in your inventory."
                onSelect={setSelectedProduct}
            />
            {selectedProduct && (
                <ConfirmSheet
                    isOpen
                    title="Merge these items?"
                    message={`“${formatProductName(selectedProduct)}” will count as “${productName}”, and so will its later orders. You can separate them again.`}
                    confirmLabel="Merge"
                    confirmVariant="primary"
                    onConfirm={() =>
                        merging.mutate({
                            sourceKey: selectedProduct.productKey,
                            targetKey: productKey,
                        })
                    }
                    onClose={() => setSelectedProduct(null)}
                />
            )}
        </>
    );
};

export default MergeProductScreen;
