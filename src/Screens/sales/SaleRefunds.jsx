import { useNavigation } from "@react-navigation/native";
import Undo2 from "lucide-react-native/icons/undo-2";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import ProfitText from "../../Components/ProfitText";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import { useCalendar } from "../../Config/team";
import { formatDay } from "../../Domain/dateLabels";
import { calculateProfit } from "../../Domain/profit";
import { formatNumber, joinDetails } from "../../Domain/text";

const SaleRefunds = ({ sale }) => {
    const navigation = useNavigation();
    const calendar = useCalendar();
    const formatAmount = useFormatAmount();
    return (
        <Section title="Refunds">
            <RowGroup>
                {sale.refundEntries.map(entry => (
                    <ListRow
                        key={entry.id}
                        leading={<IconTile icon={Undo2} tone="danger" />}
                        title={`${formatAmount(-entry.revenue)} refunded`}
                        subtitle={joinDetails(
                            formatDay(entry.day, calendar),
                            entry.quantity < 0 &&
                                `${formatNumber(-entry.quantity)} restocked`,
                        )}
                        trailing={<ProfitText cents={calculateProfit(entry)} />}
                        onPress={() =>
                            navigation.navigate("RefundForm", {
                                refundId: entry.id,
                            })
                        }
                    />
                ))}
            </RowGroup>
        </Section>
    );
};

export default SaleRefunds;
