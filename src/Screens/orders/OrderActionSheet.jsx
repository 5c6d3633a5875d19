import { showToast } from "../../Components/toasts";
import { useLocalMutation } from "../../Database/hooks";
import { updateOrders } from "../../Database/orderEdits";
import { formatCount } from "../../Domain/text";
import OrderConfirmSheet from "./OrderConfirmSheet";

/** Asks, then applies `action` (one of ORDER_ACTIONS) to the orders `orderIds`. */
const OrderActionSheet = ({ action, orderIds, onDone, ...sheetProps }) => {
    const subject = formatCount(orderIds.length, "order");
    const update = useLocalMutation(updateOrders, {
        onSuccess: (result, variables) => {
            showToast(
                `${formatCount(variables.orderIds.length, "order")} marked ${action.resultLabel}`,
            );
            onDone?.();
        },
    });
    return (
        <OrderConfirmSheet
            orderIds={orderIds}
            removesLots={action.removesLots}
            title={`Mark ${orderIds.length === 1 ? "this order" : subject} ${action.resultLabel}?`}
            message={action.message}
            cancelLabel="Not now"
            confirmLabel={`Mark ${action.resultLabel}`}
            confirmVariant={action.isDestructive ? "destructive" : "primary"}
            onConfirm={() => update.mutate({ orderIds, ...action.fields })}
            {...sheetProps}
        />
    );
};

export default OrderActionSheet;
