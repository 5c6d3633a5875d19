import PeriodHeader from "../../Components/PeriodHeader";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { useCalendar } from "../../Config/team";
import { getMonth } from "../../Domain/dates";
import {
    formatMonthName,
    formatPeriod,
    getYear,
    isYear,
    sortPeriods,
} from "../../Domain/periods";

/** `totalsByPeriod` is undefined while it loads. */
const ExpensesHeader = ({ period, totalsByPeriod, onChange }) => {
    const { today } = useCalendar();
    const formatAmount = useFormatAmount();
    const getTotal = value =>
        totalsByPeriod && (totalsByPeriod.get(value) ?? 0);
    const periods = new Set([
        period,
        getMonth(today),
        ...(totalsByPeriod?.keys() ?? []),
    ]);
    const options = sortPeriods(periods).map(value => ({
        value,
        label: `${isYear(value) ? "All of" : formatMonthName(value)} ${getYear(value)}`,
        detail: totalsByPeriod && formatAmount(getTotal(value)),
    }));

    return (
        <PeriodHeader
            label={
                period === getMonth(today)
                    ? "Spent this month"
                    : `Spent in ${formatPeriod(period, today)}`
            }
            cents={getTotal(period)}
            pickerTitle="Month or year"
            period={period}
            options={options}
            onChange={onChange}
        />
    );
};

export default ExpensesHeader;
