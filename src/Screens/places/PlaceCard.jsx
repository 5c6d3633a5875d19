import Building from "lucide-react-native/icons/building";
import House from "lucide-react-native/icons/house";
import Mailbox from "lucide-react-native/icons/mailbox";
import Warehouse from "lucide-react-native/icons/warehouse";
import { StyleSheet, View } from "react-native";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import FreeText from "../../Components/privacy/FreeText";
import PostalAddress from "../../Components/privacy/PostalAddress";
import StatusPill from "../../Components/StatusPill";
import Touchable from "../../Components/Touchable";
import { spacing } from "../../Config/tokens";
import { formatNumber } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";

const CATEGORIES = [
    {
        icon: Warehouse,
        tone: "pending",
        pattern: /\b(storage|warehouse|garage|unit|prep)\b/i,
    },
    {
        icon: Building,
        tone: "success",
        pattern: /\b(office|work|shop|store)\b/i,
    },
    { icon: Mailbox, tone: "warning", pattern: /\b(box|mailbox|locker)\b/i },
];

const DEFAULT_CATEGORY = { icon: House, tone: "info" };

/** A row of listPlacesWithCounts, which opens its form. */
const PlaceCard = ({ place: { todayCount, inTransitCount, ...place } }) => {
    const { icon, tone } =
        CATEGORIES.find(({ pattern }) => pattern.test(place.label)) ??
        DEFAULT_CATEGORY;
    return (
        <Touchable onPress={() => openRoute("PlaceForm", { place })}>
            <ListRow
                hasChevron
                leading={<IconTile icon={icon} tone={tone} />}
                title={<FreeText text={place.label} />}
                subtitle={<PostalAddress address={place.addressText} />}
            />
            <View style={styles.pills}>
                {todayCount > 0 && (
                    <StatusPill
                        tone="warning"
                        label={`${formatNumber(todayCount)} arriving today`}
                    />
                )}
                {inTransitCount > 0 && (
                    <StatusPill
                        tone="info"
                        label={`${formatNumber(inTransitCount)} in transit`}
                    />
                )}
                {todayCount + inTransitCount === 0 && (
                    <StatusPill tone="neutral" label="Nothing on the way" />
                )}
            </View>
        </Touchable>
    );
};

export default PlaceCard;

const styles = StyleSheet.create({
    pills: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: 6,
        marginLeft: 66,
        paddingBottom: spacing.row,
    },
});
