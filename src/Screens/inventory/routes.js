import AdjustmentFormScreen from "./AdjustmentFormScreen";
import AttachBarcodeScreen from "./AttachBarcodeScreen";
import InventoryScreen from "./InventoryScreen";
import LotFormScreen from "./LotFormScreen";
import MergeProductScreen from "./MergeProductScreen";
import ProductDetailScreen from "./ProductDetailScreen";

export const inventoryRoutes = [
    { name: "Inventory", component: InventoryScreen },
    { name: "ProductDetail", component: ProductDetailScreen },
    { name: "LotForm", component: LotFormScreen },
    { name: "AdjustmentForm", component: AdjustmentFormScreen },
    { name: "MergeProduct", component: MergeProductScreen },
    { name: "AttachBarcode", component: AttachBarcodeScreen },
];
