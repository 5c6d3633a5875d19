import AppText from "../../Components/AppText";
import StatusPill from "../../Components/StatusPill";
import { formatNumber } from "../../Domain/text";

/** The trailing part of a product or lot row. `status` is { label, tone }. */
const StockSummary = ({ quantity, status }) => (
    <>
        {quantity > 0 && (
            <AppText weight="semiBold">× {formatNumber(quantity)}</AppText>
        )}
        <StatusPill {...status} />
    </>
);

export default StockSummary;
