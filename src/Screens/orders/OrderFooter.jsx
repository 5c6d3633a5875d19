import CircleX from "lucide-react-native/icons/circle-x";
import PackagePlus from "lucide-react-native/icons/package-plus";
import Undo from "lucide-react-native/icons/undo-2";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import { useSheet } from "../../Components/sheets/useSheet";
import { showToast } from "../../Components/toasts";
import { useLocalMutation } from "../../Database/hooks";
import { revertOrderStatus } from "../../Database/orderEdits";
import InventorySheet from "./InventorySheet";
import { ORDER_ACTIONS, useOrderAction } from "./orderActions";
import OrderConfirmSheet from "./OrderConfirmSheet";
import { useIsNarrowScreen } from "./useIsNarrowScreen";

const OrderFooter = ({ order, lots }) => {
    const hasIcons = !useIsNarrowScreen();
    const inventorySheet = useSheet();
    const cancellation = useOrderAction(ORDER_ACTIONS.canceled, [order.id]);
    const reversal = useLocalMutation(revertOrderStatus, {
        onSuccess: () => showToast("Order restored"),
    });

    return (
        <>
            <ButtonRow>
                <Button
                    isCompact
                    variant="tonal"
                    icon={hasIcons && PackagePlus}
                    label="Add to inventory"
                    onPress={inventorySheet.open}
                />
                {order.status === "canceled" ? (
                    <Button
                        isCompact
                        variant="tonal"
                        icon={hasIcons && Undo}
                        label="Undo cancel"
                        onPress={() => reversal.mutate(order)}
                    />
                ) : (
                    <Button
                        isCompact
                        variant="destructive"
                        icon={hasIcons && CircleX}
                        label="Mark canceled"
                        onPress={cancellation.openSheet}
                    />
                )}
            </ButtonRow>
            <InventorySheet
                {...inventorySheet.props}
                order={order}
                lots={lots}
            />
            <OrderConfirmSheet {...cancellation.sheetProps} />
        </>
    );
};

export default OrderFooter;
