import ChevronUp from "lucide-react-native/icons/chevron-up";
import Icon from "../../Components/Icon";
import ListRow from "../../Components/ListRow";
import Monogram from "../../Components/Monogram";
import { useCalendar } from "../../Config/team";
import { formatInstantDay } from "../../Domain/dateLabels";
import { formatProductName } from "../../Domain/products";
import { formatNumber, joinDetails } from "../../Domain/text";
import StickRateRing from "./StickRateRing";

const DropRow = ({ drop, isExpanded, onPress }) => {
    const calendar = useCalendar();
    return (
        <ListRow
            isMultiline={isExpanded}
            aria-expanded={isExpanded}
            accessibilityHint={drop.retailer}
            leading={<Monogram name={drop.retailer} />}
            title={formatProductName(drop)}
            subtitle={joinDetails(
                formatInstantDay(drop.startedAt, calendar),
                `${formatNumber(drop.placedCount)}\u00a0placed`,
                `${formatNumber(drop.canceledCount)}\u00a0canceled`,
            )}
            trailing={
                isExpanded ? (
                    <Icon icon={ChevronUp} />
                ) : (
                    <StickRateRing drop={drop} />
                )
            }
            onPress={onPress}
        />
    );
};

export default DropRow;
