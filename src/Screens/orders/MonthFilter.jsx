import dayjs from "dayjs";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import OptionSheet from "../../Components/sheets/OptionSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import Touchable from "../../Components/Touchable";
import { useCalendar } from "../../Config/team";
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";
import { useLocalQuery } from "../../Database/hooks";
import { listOrderMonths } from "../../Database/orders";
import { formatCount } from "../../Domain/text";

const formatMonth = month =>
    month ? dayjs(month).format("MMMM YYYY") : "All months";

function abbreviateMonth(month, today) {
    return dayjs(month).format(
        dayjs(month).isSame(today, "year") ? "MMM" : "MMM ’YY",
    );
}

/** The month button inside the search field. `month` is undefined for all months. */
const MonthFilter = ({ month, onChange }) => {
    const styles = useStyles();
    const { today, timeZone } = useCalendar();
    const sheet = useSheet();
    const { data: months = [] } = useLocalQuery(
        ["orderMonths", timeZone],
        database => listOrderMonths(database, timeZone),
        { enabled: sheet.props.isOpen },
    );
    const options = months.map(row => ({
        value: row.month,
        label: formatMonth(row.month),
        detail: formatCount(row.orderCount, "order"),
    }));
    const color = month ? "accentText" : "onPrimary";

    return (
        <>
            <View style={styles.separator} />
            <Touchable
                aria-label={`Month: ${formatMonth(month)}`}
                onPress={sheet.open}
                style={styles.button}
            >
                <AppText
                    variant="label"
                    color={color}
                    maxFontSizeMultiplier={1.3}
                >
                    {month ? abbreviateMonth(month, today) : "All"}
                </AppText>
                <Icon icon={ChevronDown} color={color} size={16} />
            </Touchable>
            <OptionSheet
                {...sheet.props}
                title="Show orders from"
                options={[
                    { value: undefined, label: formatMonth() },
                    ...options,
                ]}
                value={month}
                onChange={onChange}
            />
        </>
    );
};

export default MonthFilter;

const useStyles = createThemedStyles(({ colors }) => ({
    separator: { width: 1, height: 24, backgroundColor: colors.onPrimaryFaint },
    button: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xxs,
        paddingHorizontal: spacing.md,
    },
}));
