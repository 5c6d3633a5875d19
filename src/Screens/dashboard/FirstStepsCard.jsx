import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import TextButton from "../../Components/TextButton";
import { useRole } from "../../Config/team";
import { openRoute } from "../../Routes/navigation";

const LINK_INBOX_STEP = {
    message:
        "Link an inbox and we’ll bring in your orders from the last 90 days.",
    action: {
        label: "Add inbox",
        icon: Plus,
        onPress: () => openRoute("AddInbox"),
    },
};

const ADD_ORDER_STEP = {
    message: "Orders appear here as soon as we find their emails.",
    action: {
        label: "Add an order by hand",
        variant: "tonal",
        onPress: () => openRoute("OrderForm"),
    },
};

const FirstStepsCard = ({ hasInbox }) => {
    const needsInbox = useRole() === "owner" && !hasInbox;
    return (
        <Card>
            <EmptyState
                icon={Mail}
                title="No orders yet"
                {...(needsInbox ? LINK_INBOX_STEP : ADD_ORDER_STEP)}
            >
                <TextButton
                    label="Add a place"
                    weight="semiBold"
                    onPress={() => openRoute("PlaceForm")}
                />
            </EmptyState>
        </Card>
    );
};

export default FirstStepsCard;
