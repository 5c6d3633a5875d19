import { useNavigation } from "@react-navigation/native";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Merge from "lucide-react-native/icons/merge";
import Plus from "lucide-react-native/icons/plus";
import IconButton from "../../Components/IconButton";
import ActionSheet from "../../Components/sheets/ActionSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { formatProductName } from "../../Domain/products";

const ProductMenu = ({ product }) => {
    const navigation = useNavigation();
    const sheet = useSheet();
    const { productKey, title, variant, barcode } = product;
    return (
        <>
            <IconButton
                icon={EllipsisVertical}
                label="More actions"
                onPress={sheet.open}
            />
            <ActionSheet
                {...sheet.props}
                title={title}
                actions={[
                    {
                        label: "Add a purchase",
                        detail: "For units that have no order email",
                        icon: Plus,
                        onPress: () =>
                            navigation.navigate("LotForm", {
                                title,
                                variant,
                                barcode,
                            }),
                    },
                    {
                        label: "Merge with another item",
                        detail: "When stores name it differently",
                        icon: Merge,
                        onPress: () =>
                            navigation.navigate("MergeProduct", {
                                productKey,
                                productName: formatProductName(product),
                            }),
                    },
                ]}
            />
        </>
    );
};

export default ProductMenu;
