import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Banner from "../../Components/Banner";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useLocalQuery } from "../../Database/hooks";
import { countOrdersWithUsedLots } from "../../Database/lots";
import { formatCount } from "../../Domain/text";

/** A ConfirmSheet about `orderIds`. With `removesLots`, it warns that lots with sales will stay. */
const OrderConfirmSheet = ({
    orderIds,
    removesLots = false,
    ...sheetProps
}) => {
    const { data: usedOrderCount } = useLocalQuery(
        ["ordersWithUsedLots", orderIds],
        database => countOrdersWithUsedLots(database, orderIds),
        { enabled: removesLots && sheetProps.isOpen },
    );
    return (
        <ConfirmSheet {...sheetProps}>
            {removesLots && usedOrderCount > 0 && (
                <Banner
                    tone="warning"
                    icon={TriangleAlert}
                    title={`You’ve sold or returned items from ${orderIds.length === 1 ? "this order" : formatCount(usedOrderCount, "order")}`}
                    message="Those items stay in inventory, so your profit doesn’t change."
                />
            )}
        </ConfirmSheet>
    );
};

export default OrderConfirmSheet;
