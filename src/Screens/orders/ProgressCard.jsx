import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import House from "lucide-react-native/icons/house";
import Truck from "lucide-react-native/icons/truck";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import StatusStepper from "../../Components/StatusStepper";
import { showToast } from "../../Components/toasts";
import { useCalendar } from "../../Config/team";
import { useLocalMutation } from "../../Database/hooks";
import { revertOrderStatus, updateOrders } from "../../Database/orderEdits";
import { formatDay, formatInstantDay } from "../../Domain/dateLabels";

/** The order is complete when its last open package arrives. */
function describeDueDay(packages, calendar) {
    const etas = packages
        .filter(parcel => parcel.eta && parcel.status !== "delivered")
        .map(parcel => parcel.eta);
    const dueDay = etas.sort().pop();
    return (
        dueDay &&
        `Due ${dueDay === calendar.today ? "today" : formatDay(dueDay, calendar)}`
    );
}

const ProgressCard = ({ order, packages }) => {
    const calendar = useCalendar();
    const formatStepDay = instant =>
        instant && formatInstantDay(instant, calendar);
    const reversal = useLocalMutation(revertOrderStatus);
    const delivery = useLocalMutation(updateOrders);

    const markDelivered = () =>
        delivery.mutate(
            { orderIds: [order.id], status: "delivered" },
            {
                onSuccess: () =>
                    showToast("Marked delivered", {
                        action: {
                            label: "Undo",
                            onPress: () => reversal.mutate(order),
                        },
                    }),
            },
        );

    if (order.status === "canceled") {
        return (
            <Banner
                tone="danger"
                icon={CircleX}
                title={`Canceled ${formatStepDay(order.canceledAt) ?? ""}`}
                message={`You placed this order ${formatStepDay(order.orderedAt)}.`}
            />
        );
    }

    const steps = [
        {
            status: "confirmed",
            label: "Confirmed",
            icon: Check,
            detail: formatStepDay(order.orderedAt),
        },
        {
            status: "shipped",
            label: "Shipped",
            icon: Truck,
            detail: formatStepDay(order.shippedAt),
        },
        {
            status: "delivered",
            label: "Delivered",
            icon: House,
            detail:
                formatStepDay(order.deliveredAt) ??
                describeDueDay(packages, calendar),
        },
    ];
    return (
        <Card>
            <StatusStepper
                steps={steps}
                currentIndex={steps.findIndex(
                    step => step.status === order.status,
                )}
            />
            {order.status !== "delivered" && (
                <>
                    <Divider />
                    <Button
                        isCompact
                        variant="plain"
                        icon={CircleCheck}
                        label="Mark delivered"
                        onPress={markDelivered}
                    />
                </>
            )}
        </Card>
    );
};

export default ProgressCard;
