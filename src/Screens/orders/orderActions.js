import { useSheet } from "../../Components/sheets/useSheet";
import { showToast } from "../../Components/toasts";
import { useLocalMutation } from "../../Database/hooks";
import { updateOrders } from "../../Database/orderEdits";
import { formatCount } from "../../Domain/text";

// What the user can do to one order or to many. `removesLots` means that unsold units leave inventory.
export const ORDER_ACTIONS = {
    personal: {
        resultLabel: "personal",
        fields: { isPersonal: true },
        message:
            "Packages stay tracked. Items are left out of inventory, drops and taxes.",
        removesLots: true,
    },
    resale: {
        resultLabel: "for resale",
        fields: { isPersonal: false },
        message: "Items count in inventory, drops and taxes again.",
    },
    delivered: {
        resultLabel: "delivered",
        fields: { status: "delivered" },
        message:
            "Packages are marked delivered too, and items move into stock.",
    },
    canceled: {
        resultLabel: "canceled",
        fields: { status: "canceled" },
        message:
            "Incoming items leave your inventory. This doesn’t cancel anything with the retailer.",
        removesLots: true,
        isDestructive: true,
    },
};

/**
 * Applies one of ORDER_ACTIONS to `orderIds` after the user confirms it.
 * Spread `sheetProps` onto an OrderConfirmSheet, and call `openSheet` to ask.
 */
export function useOrderAction(action, orderIds, onDone) {
    const { resultLabel, fields, message, removesLots, isDestructive } = action;
    const sheet = useSheet();
    const update = useLocalMutation(updateOrders, {
        onSuccess: (result, variables) => {
            showToast(
                `${formatCount(variables.orderIds.length, "order")} marked ${resultLabel}`,
            );
            onDone?.();
        },
    });
    const subject =
        orderIds.length === 1
            ? "this order"
            : formatCount(orderIds.length, "order");

    return {
        openSheet: sheet.open,
        isPending: update.isPending,
        sheetProps: {
            ...sheet.props,
            orderIds,
            removesLots,
            title: `Mark ${subject} ${resultLabel}?`,
            message,
            cancelLabel: "Not now",
            confirmLabel: `Mark ${resultLabel}`,
            confirmVariant: isDestructive ? "destructive" : "primary",
            onConfirm: () => update.mutate({ orderIds, ...fields }),
        },
    };
}
