import { useNavigation } from "@react-navigation/native";
import PeriodHeader from "../../Components/PeriodHeader";
import { useCalendar } from "../../Config/team";
import { useTotalsQuery } from "../../Database/hooks";
import { listActiveYears } from "../../Database/netProfit";

/** A PeriodHeader that sets the route param `year`. */
const YearHeader = ({ year, ...headerProps }) => {
    const navigation = useNavigation();
    const { today } = useCalendar();
    const { data: years = [year] } = useTotalsQuery(
        ["activeYears", today],
        database => listActiveYears(database, today),
    );

    return (
        <PeriodHeader
            pickerTitle="Year"
            period={year}
            options={years.map(value => ({ value, label: value }))}
            onChange={value => navigation.setParams({ year: value })}
            {...headerProps}
        />
    );
};

export default YearHeader;
