import { keepPreviousData } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Tag from "lucide-react-native/icons/tag";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import { radii, spacing } from "../../Config/tokens";
import { useLocalQuery } from "../../Database/hooks";
import { listOrderStates } from "../../Database/orders";
import { ORDER_ACTIONS, useOrderAction } from "./orderActions";
import OrderConfirmSheet from "./OrderConfirmSheet";

/** Applies `action` to `orders`, which are the selected ones that it would change. */
const BulkAction = ({ action, orders, onDone, ...buttonProps }) => {
    const { openSheet, isPending, sheetProps } = useOrderAction(
        action,
        orders.map(order => order.id),
        onDone,
    );
    return (
        <>
            <Button
                isCompact
                variant={action.isDestructive ? "destructive" : "tonal"}
                isDisabled={orders.length === 0}
                isLoading={isPending}
                onPress={openSheet}
                style={styles.button}
                {...buttonProps}
            />
            <OrderConfirmSheet {...sheetProps} />
        </>
    );
};

const BulkActions = ({ orderIds, onDone }) => {
    const { data: orders = [] } = useLocalQuery(
        ["selectedOrders", orderIds],
        database => listOrderStates(database, { orderIds }),
        { placeholderData: keepPreviousData },
    );
    const isAllPersonal =
        orders.length > 0 && orders.every(order => order.isPersonal);
    const activeOrders = orders.filter(order => order.status !== "canceled");

    return (
        <View style={styles.row}>
            {isAllPersonal ? (
                <BulkAction
                    key="resale"
                    label="For resale"
                    icon={Tag}
                    action={ORDER_ACTIONS.resale}
                    orders={orders}
                    onDone={onDone}
                />
            ) : (
                <BulkAction
                    key="personal"
                    label="Personal"
                    icon={UserRound}
                    action={ORDER_ACTIONS.personal}
                    orders={orders.filter(order => !order.isPersonal)}
                    onDone={onDone}
                />
            )}
            <BulkAction
                label="Delivered"
                icon={CircleCheck}
                action={ORDER_ACTIONS.delivered}
                orders={activeOrders.filter(
                    order => order.status !== "delivered",
                )}
                onDone={onDone}
            />
            <BulkAction
                label="Canceled"
                icon={CircleX}
                action={ORDER_ACTIONS.canceled}
                orders={activeOrders}
                onDone={onDone}
            />
        </View>
    );
};

export default BulkActions;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
    button: {
        flex: 1,
        flexDirection: "column",
        gap: spacing.xxs,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.sm,
        borderRadius: radii.field,
    },
});
