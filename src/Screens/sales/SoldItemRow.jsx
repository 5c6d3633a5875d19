import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { useCalendar } from "../../Config/team";
import { formatDay } from "../../Domain/dateLabels";
import { formatProductName } from "../../Domain/products";
import { describeVenue } from "../../Domain/sales";
import { formatNumber, joinDetails } from "../../Domain/text";

const SoldItemRow = ({ sale, ...rowProps }) => (
    <ListRow
        leading={<ItemIcon title={sale.title} />}
        title={formatProductName(sale)}
        subtitle={joinDetails(
            `${formatNumber(sale.quantity)} sold ${describeVenue(sale.platform)}`,
            formatDay(sale.soldAt, useCalendar()),
        )}
        {...rowProps}
    />
);

export default SoldItemRow;
