import { useNavigation } from "@react-navigation/native";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import Undo from "lucide-react-native/icons/undo-2";
import IconButton from "../../Components/IconButton";
import ActionSheet from "../../Components/sheets/ActionSheet";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { useLocalMutation } from "../../Database/hooks";
import {
    deletePackage,
    undoPackageDeliveries,
} from "../../Database/packageEdits";
import { getPackageTitle } from "../../Domain/packages";
import { openRoute } from "../../Routes/navigation";

const PackageMenu = ({ parcel }) => {
    const navigation = useNavigation();
    const menu = useSheet();
    const deletionSheet = useSheet();
    const undoDeliveries = useLocalMutation(undoPackageDeliveries);
    const deletion = useLocalMutation(deletePackage, {
        onSuccess: () => navigation.goBack(),
    });

    const actions = [
        {
            label: "Edit package",
            icon: Pencil,
            onPress: () => openRoute("PackageForm", { parcel }),
        },
        parcel.direction === "inbound" && {
            label: "Link orders",
            icon: Link,
            onPress: () => openRoute("PackageOrders", { packageId: parcel.id }),
        },
        parcel.status === "delivered" && {
            label: "Mark not delivered",
            icon: Undo,
            onPress: () => undoDeliveries.mutate([parcel.id]),
        },
        {
            label: "Delete package",
            icon: Trash,
            isDestructive: true,
            onPress: deletionSheet.open,
        },
    ];

    return (
        <>
            <IconButton
                icon={EllipsisVertical}
                label="More actions"
                onPress={menu.open}
            />
            <ActionSheet
                {...menu.props}
                title={getPackageTitle(parcel)}
                actions={actions}
            />
            <ConfirmSheet
                {...deletionSheet.props}
                title="Delete this package?"
                message="We’ll stop tracking it, and later emails won’t bring it back. Its orders and sales stay."
                confirmLabel="Delete"
                onConfirm={() => deletion.mutate(parcel.id)}
            />
        </>
    );
};

export default PackageMenu;
