import AppText from "../../Components/AppText";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Amount from "../../Components/privacy/Amount";
import FreeText from "../../Components/privacy/FreeText";
import { useCalendar } from "../../Config/team";
import { formatRelativeDay } from "../../Domain/dateLabels";
import { joinDetails } from "../../Domain/text";
import { getCategory } from "./categories";

const ExpenseRow = ({ expense: { category, amount, date, note }, onPress }) => {
    const calendar = useCalendar();
    const { icon, tone } = getCategory(category);

    return (
        <ListRow
            leading={<IconTile icon={icon} tone={tone} />}
            title={note ? <FreeText text={note} /> : category}
            subtitle={joinDetails(
                note && category,
                formatRelativeDay(date, calendar),
            )}
            trailing={
                <AppText weight="semiBold">
                    <Amount cents={amount} />
                </AppText>
            }
            onPress={onPress}
        />
    );
};

export default ExpenseRow;
