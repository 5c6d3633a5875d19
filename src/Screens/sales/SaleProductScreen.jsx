import ProductPicker from "../inventory/ProductPicker";

const SaleProductScreen = ({ navigation }) => (
    <ProductPicker
        title="What did you sell?"
        criteria={{ filter: "available" }}
        emptyMessage="You have no units left. Add the item, then log its sale."
        addAction={{
            label: "Add an item",
            onPress: () => navigation.navigate("LotForm"),
        }}
        onSelect={({ productKey }) =>
            navigation.popTo("LogSale", { productKey }, { merge: true })
        }
    />
);

export default SaleProductScreen;
