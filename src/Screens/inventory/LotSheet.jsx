import { useNavigation } from "@react-navigation/native";
import PackageX from "lucide-react-native/icons/package-x";
import Pencil from "lucide-react-native/icons/pencil";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import ActionSheet from "../../Components/sheets/ActionSheet";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { showToast } from "../../Components/toasts";
import { useLocalMutation } from "../../Database/hooks";
import { deleteLot } from "../../Database/lots";
import { describeLotSource } from "../../Domain/lots";
import { formatNumber, joinDetails } from "../../Domain/text";

function describeQuantities({
    purchasedQuantity,
    soldQuantity,
    adjustedQuantity,
    quantity,
}) {
    return joinDetails(
        `${formatNumber(purchasedQuantity)} bought`,
        soldQuantity > 0 && `${formatNumber(soldQuantity)} sold`,
        adjustedQuantity > 0 &&
            `${formatNumber(adjustedQuantity)} returned or written off`,
        `${formatNumber(quantity)} left`,
    );
}

/** The actions of `lot`. It is closed while `lot` is null. */
const LotSheet = ({ lot, onDeleted, onClose }) => {
    const navigation = useNavigation();
    const [lotToDelete, setLotToDelete] = useState(null);
    const deletion = useLocalMutation(deleteLot, { onSuccess: onDeleted });

    const openForm = (name, params) =>
        navigation.navigate(name, { inventoryItemId: lot.id, ...params });

    const requestDeletion = () =>
        lot.hasMovements
            ? showToast(
                  "This purchase has sales or returns. Delete those first.",
                  { type: "error" },
              )
            : setLotToDelete(lot);

    const stockActions = [
        {
            label: "Mark sold",
            detail: "From this purchase only",
            icon: Tag,
            onPress: () => openForm("LogSale"),
        },
        {
            label: "Mark returned",
            icon: Undo2,
            onPress: () => openForm("AdjustmentForm"),
        },
        {
            label: "Write off",
            icon: PackageX,
            onPress: () => openForm("AdjustmentForm", { kind: "write_off" }),
        },
    ];

    return (
        <>
            {lot && (
                <ActionSheet
                    isOpen
                    title={describeLotSource(lot)}
                    message={describeQuantities(lot)}
                    onClose={onClose}
                    actions={[
                        ...(lot.quantity > 0 ? stockActions : []),
                        {
                            label:
                                lot.unitCost === null
                                    ? "Add cost"
                                    : "Edit purchase",
                            icon: Pencil,
                            onPress: () => openForm("LotForm"),
                        },
                        lot.orderId && {
                            label: "Open order",
                            icon: ReceiptText,
                            onPress: () =>
                                navigation.navigate("OrderDetail", {
                                    orderId: lot.orderId,
                                }),
                        },
                        {
                            label: "Delete purchase",
                            icon: Trash,
                            isDestructive: true,
                            onPress: requestDeletion,
                        },
                    ]}
                />
            )}
            <ConfirmSheet
                isOpen={lotToDelete !== null}
                title="Delete this purchase?"
                message="Its units and their cost leave your inventory and tax figures."
                confirmLabel="Delete"
                onConfirm={() => deletion.mutate(lotToDelete.id)}
                onClose={() => setLotToDelete(null)}
            />
        </>
    );
};

export default LotSheet;
