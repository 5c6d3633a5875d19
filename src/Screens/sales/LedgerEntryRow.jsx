import { useNavigation } from "@react-navigation/native";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import ProfitText from "../../Components/ProfitText";
import StatusPill from "../../Components/StatusPill";
import { useCalendar } from "../../Config/team";
import { formatRelativeDay } from "../../Domain/dateLabels";
import { formatSoldUnits } from "../../Domain/products";
import { calculatePayout, calculateProfit } from "../../Domain/profit";
import { SHIP_STATES } from "../../Domain/shipStates";
import { formatCount, joinDetails } from "../../Domain/text";

const STATUSES_BY_KIND = {
    refund: { label: "Refund", tone: "danger" },
    return: { label: "Returned", tone: "neutral" },
    write_off: { label: "Written off", tone: "neutral" },
};

function describeAmount(entry, formatAmount) {
    if (entry.kind === "sale") {
        return `${formatAmount(calculatePayout(entry))} payout`;
    }
    return entry.kind === "refund"
        ? `${formatAmount(-entry.revenue)} refunded`
        : `${formatAmount(entry.revenue)} recovered`;
}

/** A sale, refund, return or write-off. With `isDated`, its day replaces the item's name. */
const LedgerEntryRow = ({ entry, isDated = false }) => {
    const navigation = useNavigation();
    const calendar = useCalendar();
    const formatAmount = useFormatAmount();

    const openEntry = () =>
        entry.saleId
            ? navigation.navigate("SaleDetail", { saleId: entry.saleId })
            : navigation.navigate("AdjustmentForm", { adjustmentId: entry.id });

    return (
        <ListRow
            leading={<ItemIcon title={entry.title} />}
            title={
                isDated
                    ? joinDetails(
                          formatRelativeDay(entry.day, calendar),
                          entry.quantity > 0 &&
                              formatCount(entry.quantity, "unit"),
                      )
                    : formatSoldUnits(entry)
            }
            subtitle={joinDetails(
                entry.platform,
                describeAmount(entry, formatAmount),
            )}
            subtitleLineCount={2}
            trailing={
                <>
                    <ProfitText cents={calculateProfit(entry)} />
                    <StatusPill
                        {...(STATUSES_BY_KIND[entry.kind] ??
                            SHIP_STATES[entry.shipState])}
                    />
                </>
            }
            onPress={openEntry}
        />
    );
};

export default LedgerEntryRow;
