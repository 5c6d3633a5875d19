import CircleX from "lucide-react-native/icons/circle-x";
import MapPin from "lucide-react-native/icons/map-pin";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Truck from "lucide-react-native/icons/truck";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import Touchable from "../../Components/Touchable";
import { useCalendar } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { getMonth } from "../../Domain/dates";
import { formatNumber } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";

// On a narrower screen the icon would leave no room for "cancellations".
const MIN_ICON_SCREEN_WIDTH = 350;

const StatTile = ({ icon, tone, count, label, onPress }) => {
    const { width, fontScale } = useWindowDimensions();
    return (
        <Card style={styles.card}>
            <Touchable
                aria-label={`${count} ${label}`}
                onPress={onPress}
                style={styles.tile}
            >
                {width / fontScale >= MIN_ICON_SCREEN_WIDTH && (
                    <IconTile icon={icon} tone={tone} size={36} />
                )}
                <View style={styles.texts}>
                    <AppText variant="title">{formatNumber(count)}</AppText>
                    <AppText variant="micro" color="textSecondary">
                        {label}
                    </AppText>
                </View>
            </Touchable>
        </Card>
    );
};

const StatTiles = ({ dashboard }) => {
    const { today } = useCalendar();
    return (
        <View style={styles.grid}>
            <StatTile
                icon={ReceiptText}
                tone="pending"
                count={dashboard.monthOrderCount}
                label="Orders this month"
                onPress={() => openRoute("Orders", { month: getMonth(today) })}
            />
            <StatTile
                icon={Truck}
                tone="info"
                count={dashboard.inTransitCount}
                label="In transit"
                onPress={() =>
                    openRoute("PackageGroup", { group: "inTransit" })
                }
            />
            <StatTile
                icon={MapPin}
                tone="warning"
                count={dashboard.arrivingCount}
                label="Arriving today"
                onPress={() => openRoute("PackageGroup", { group: "today" })}
            />
            <StatTile
                icon={CircleX}
                tone="danger"
                count={dashboard.cancellationCount}
                label="New cancellations"
                onPress={() =>
                    openRoute("Orders", { hasNewCancellation: true })
                }
            />
        </View>
    );
};

export default StatTiles;

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    card: { flexBasis: "40%", flexGrow: 1 },
    tile: {
        flexDirection: "row",
        flexGrow: 1,
        alignItems: "center",
        gap: 10,
        minHeight: 64,
        paddingLeft: spacing.row,
        paddingRight: spacing.xs,
        paddingVertical: spacing.sm,
    },
    texts: { flex: 1 },
});
