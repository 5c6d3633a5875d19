import Barcode from "lucide-react-native/icons/barcode";
import { showToast } from "../../Components/toasts";
import { setProductBarcode } from "../../Database/barcodes";
import { useLocalMutation } from "../../Database/hooks";
import ProductPicker from "./ProductPicker";

const AttachBarcodeScreen = ({ navigation, route }) => {
    const { barcode } = route.params;
    const attaching = useLocalMutation(setProductBarcode, {
        onSuccess(result, { inventoryItemId }) {
            showToast("Barcode saved");
            navigation.replace("ProductDetail", { inventoryItemId });
        },
    });

    return (
        <ProductPicker
            title="Which item is this?"
            banner={{
                icon: Barcode,
                title: barcode,
                message: "Next time, scanning this code opens the item.",
            }}
            emptyMessage="Your inventory is empty. Add this as your first item."
            addAction={{
                label: "Add as a new item",
                onPress: () => navigation.replace("LotForm", { barcode }),
            }}
            onSelect={({ inventoryItemId }) =>
                attaching.mutate({ inventoryItemId, barcode })
            }
        />
    );
};

export default AttachBarcodeScreen;
