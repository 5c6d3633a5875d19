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
import { ORDER_ACTIONS } from "./orderActions";
import OrderActionSheet from "./OrderActionSheet";

const OrderFooter = ({ order, lots }) => {
    const inventorySheet = useSheet();
    const cancellationSheet = useSheet();
    const reversal = useLocalMutation(revertOrderStatus, {
        onSuccess: () => showToast("Order restored"),
    });

    return (
        <>
            <ButtonRow>
                <Button
                    isCompact
                    variant="tonal"
                    icon={PackagePlus}
                    label="Add to inventory"
                    onPress={inventorySheet.open}
                />
                {order.status === "canceled" ? (
                    <Button
                        isCompact
                        variant="tonal"
                        icon={Undo}
                        label="Undo cancel"
                        onPress={() => reversal.mutate(order)}
                    />
                ) : (
                    <Button
                        isCompact
                        variant="destructive"
                        icon={CircleX}
                        label="Mark canceled"
                        onPress={cancellationSheet.open}
                    />
                )}
            </ButtonRow>
            <InventorySheet
                {...inventorySheet.props}
                order={order}
                lots={lots}
            />
            <OrderActionSheet
                {...cancellationSheet.props}
                action={ORDER_ACTIONS.canceled}
                orderIds={[order.id]}
            />
        </>
    );
};

export default OrderFooter;
