import Package from "lucide-react-native/icons/package";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Monogram from "../../Components/Monogram";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { useCalendar } from "../../Config/team";
import { formatDay } from "../../Domain/dateLabels";
import {
    describeLotSource,
    describeUnitCost,
    getLotStatus,
} from "../../Domain/lots";
import { joinDetails } from "../../Domain/text";
import StockSummary from "./StockSummary";

/** A purchase with its source order, cost and date. It takes ListRow's props. */
const LotRow = ({ lot, ...rowProps }) => {
    const calendar = useCalendar();
    const formatAmount = useFormatAmount();
    return (
        <ListRow
            leading={
                lot.retailer ? (
                    <Monogram name={lot.retailer} />
                ) : (
                    <IconTile icon={Package} tone="neutral" />
                )
            }
            title={describeLotSource(lot)}
            subtitle={joinDetails(
                describeUnitCost(lot.unitCost, formatAmount),
                formatDay(lot.purchasedOn, calendar),
            )}
            trailing={
                <StockSummary
                    quantity={lot.quantity}
                    status={getLotStatus(lot)}
                />
            }
            {...rowProps}
        />
    );
};

export default LotRow;
