import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import TextButton from "../../Components/TextButton";
import { openRoute } from "../../Routes/navigation";

const FirstStepsCard = () => (
    <Card>
        <EmptyState
            icon={Mail}
            title="No orders yet"
            message="Link an inbox and we’ll bring in your orders from the last 90 days."
            action={{
                label: "Add inbox",
                icon: Plus,
                onPress: () => openRoute("AddInbox"),
            }}
        >
            <TextButton
                label="Add a place"
                weight="semiBold"
                onPress={() => openRoute("PlaceForm")}
            />
        </EmptyState>
    </Card>
);

export default FirstStepsCard;
