import ListFilter from "lucide-react-native/icons/list-filter";
import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Search from "lucide-react-native/icons/search";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import { useRole } from "../../Config/team";
import { useLocalQuery } from "../../Database/hooks";
import { countInboxes } from "../../Database/inboxes";
import { hasOrders } from "../../Database/orders";
import { openRoute } from "../../Routes/navigation";

const ADD_ORDER = {
    label: "Add an order",
    icon: Plus,
    onPress: () => openRoute("OrderForm"),
};
const ADD_INBOX = {
    label: "Add inbox",
    icon: Mail,
    onPress: () => openRoute("AddInbox"),
};

export const FilteredEmptyState = ({ onClearFilters }) => (
    <EmptyState
        icon={ListFilter}
        title="No orders here"
        message="None of your orders fit this filter."
        action={{
            label: "Clear filter",
            variant: "tonal",
            onPress: onClearFilters,
        }}
    />
);

const FirstOrderEmptyState = () => {
    const isOwner = useRole() === "owner";
    const { data } = useLocalQuery(["firstOrderState"], async database => ({
        hasOrders: await hasOrders(database),
        hasInbox: (await countInboxes(database)) > 0,
    }));
    // A cleared filter keeps its empty result until the next one has loaded.
    if (!data || data.hasOrders) {
        return null;
    }
    const needsInbox = isOwner && !data.hasInbox;
    return (
        <EmptyState
            icon={ReceiptText}
            title="No orders yet"
            message={
                needsInbox
                    ? "Link an inbox and we’ll build this list from your order emails."
                    : "Orders appear here as soon as we find their emails."
            }
            action={needsInbox ? ADD_INBOX : ADD_ORDER}
        >
            {needsInbox && <Button variant="plain" {...ADD_ORDER} />}
        </EmptyState>
    );
};

const OrdersEmptyState = ({ criteria, onClearSearch, onClearFilters }) => {
    if (criteria.searchText) {
        return (
            <EmptyState
                icon={Search}
                title="No orders match"
                message="Try an order number, an item, an address or an amount."
                action={{
                    label: "Clear search",
                    variant: "tonal",
                    onPress: onClearSearch,
                }}
            />
        );
    }
    return Object.values(criteria).some(Boolean) ? (
        <FilteredEmptyState onClearFilters={onClearFilters} />
    ) : (
        <FirstOrderEmptyState />
    );
};

export default OrdersEmptyState;
