import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";

import { useApiMutation } from "../../Api/hooks";
import { removeLabel } from "../../Api/labels";
import Button from "../../Components/Button";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSheet } from "../../Components/sheets/useSheet";

const WARNINGS_BY_SOURCE = {
    attached:
        "Its PDF and package are deleted. The sale stays, and can get another label.",
    bought: "Its PDF and package are deleted, but the postage isn’t refunded. Ask the carrier for that first.",
};

const RemoveLabelButton = ({ label }) => {
    const navigation = useNavigation();
    const sheet = useSheet();
    const removal = useApiMutation(removeLabel, {
        onSuccess: () => navigation.isFocused() && navigation.goBack(),
    });

    return (
        <>
            <Button
                isCompact
                variant="destructive"
                icon={Trash}
                label="Remove label"
                isLoading={removal.isPending}
                onPress={sheet.open}
            />
            <ConfirmSheet
                {...sheet.props}
                title="Remove this label?"
                message={WARNINGS_BY_SOURCE[label.source]}
                confirmLabel="Remove"
                onConfirm={() => removal.mutate({ id: label.id })}
            />
        </>
    );
};

export default RemoveLabelButton;
