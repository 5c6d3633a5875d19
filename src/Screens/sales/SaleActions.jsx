import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { useLocalMutation } from "../../Database/hooks";
import { deleteSale } from "../../Database/sales";
import { isFullyRefunded } from "../../Domain/refunds";

const SaleActions = ({ sale }) => {
    const navigation = useNavigation();
    const deletionSheet = useSheet();
    const deletion = useLocalMutation(deleteSale, {
        onSuccess: () => navigation.goBack(),
    });
    return (
        <>
            <ButtonRow>
                {!isFullyRefunded(sale) && (
                    <Button
                        isCompact
                        variant="tonal"
                        icon={Undo2}
                        label="Log refund"
                        onPress={() =>
                            navigation.navigate("RefundForm", {
                                saleId: sale.id,
                            })
                        }
                    />
                )}
                <Button
                    isCompact
                    variant="destructive"
                    icon={Trash}
                    label="Delete sale"
                    onPress={deletionSheet.open}
                />
            </ButtonRow>
            <ConfirmSheet
                {...deletionSheet.props}
                title="Delete this sale?"
                message="Its units go back into your inventory. Any refunds and its shipping label are deleted too."
                confirmLabel="Delete"
                onConfirm={() => deletion.mutate(sale.id)}
            />
        </>
    );
};

export default SaleActions;
