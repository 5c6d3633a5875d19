import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Banner from "../../Components/Banner";
import { useLocalQuery } from "../../Database/hooks";
import { countOrdersWithUsedLots } from "../../Database/lots";
import { formatCount } from "../../Domain/text";

/** Warns, if any of `orderIds` has lots with sales or returns, that those lots will stay. */
const UsedLotsWarning = ({ orderIds }) => {
    const { data: usedOrderCount } = useLocalQuery(
        ["ordersWithUsedLots", orderIds],
        database => countOrdersWithUsedLots(database, orderIds),
    );
    if (!usedOrderCount) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon={TriangleAlert}
            title={`You’ve sold or returned items from ${orderIds.length === 1 ? "this order" : formatCount(usedOrderCount, "order")}`}
            message="Those items stay in inventory, so your profit doesn’t change."
        />
    );
};

export default UsedLotsWarning;
