import BanknoteArrowDown from "lucide-react-native/icons/banknote-arrow-down";
import Undo from "lucide-react-native/icons/undo-2";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import ActionSheet from "../../Components/sheets/ActionSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { useTeam } from "../../Config/team";
import { getLocalDay } from "../../Domain/dates";
import { formatProductName } from "../../Domain/products";
import { listSuggestedReturns } from "../../Domain/refundEmails";
import { abbreviateIdentifier } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import { EmailEntry } from "./EmailEntry";

/** "Target refunded $64.79 for order …8827." */
function describeRefund(
    { retailer, orderNumber, refundAmount, currency },
    formatAmount,
) {
    const amountText =
        refundAmount === null
            ? "you"
            : formatAmount(refundAmount, { currency });
    const orderText =
        orderNumber && ` for order ${abbreviateIdentifier(orderNumber)}`;
    return `${retailer || "A retailer"} refunded ${amountText}${orderText}.`;
}

const RefundEntry = ({ entry: email }) => {
    const team = useTeam();
    const formatAmount = useFormatAmount();
    const itemSheet = useSheet();
    const suggestions = listSuggestedReturns(email, email.lots);
    const hasSuggestions = suggestions.length > 0;
    const advice = hasSuggestions
        ? "Record the return to keep stock and profit right."
        : "None of its items are in your inventory, so there’s nothing to record.";

    const openReturnForm = ({
        lot,
        quantity,
        amountRecovered,
        resolvesEmail,
    }) =>
        openRoute("AdjustmentForm", {
            inventoryItemId: lot.id,
            quantity,
            amountRecovered:
                email.currency === team.currency ? amountRecovered : undefined,
            day: getLocalDay(email.receivedAt, team.timeZone),
            sourceEmailId: resolvesEmail ? email.id : undefined,
        });

    const startReturn = () =>
        suggestions.length === 1
            ? openReturnForm(suggestions[0])
            : itemSheet.open();

    return (
        <>
            <EmailEntry
                email={email}
                icon={BanknoteArrowDown}
                tone="success"
                explanation={`${describeRefund(email, formatAmount)} ${advice}`}
                action={
                    hasSuggestions && {
                        label: "Record return",
                        onPress: startReturn,
                    }
                }
            />
            <ActionSheet
                {...itemSheet.props}
                title="Which item went back?"
                actions={suggestions.map(suggestion => ({
                    label: formatProductName(suggestion.lot),
                    icon: Undo,
                    onPress: () => openReturnForm(suggestion),
                }))}
            />
        </>
    );
};

export default RefundEntry;
