import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import UsedLotsWarning from "./UsedLotsWarning";

/** A ConfirmSheet about `orderIds`. With `removesLots`, it warns that lots with sales will stay. */
const OrderConfirmSheet = ({
    orderIds,
    removesLots = false,
    ...sheetProps
}) => (
    <ConfirmSheet {...sheetProps}>
        {removesLots && <UsedLotsWarning orderIds={orderIds} />}
    </ConfirmSheet>
);

export default OrderConfirmSheet;
