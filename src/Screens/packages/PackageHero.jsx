import House from "lucide-react-native/icons/house";
import Store from "lucide-react-native/icons/store";
import User from "lucide-react-native/icons/user";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import FreeText from "../../Components/privacy/FreeText";
import PostalAddress from "../../Components/privacy/PostalAddress";
import StatusPill from "../../Components/StatusPill";
import Tile from "../../Components/Tile";
import { useCalendar } from "../../Config/team";
import { createThemedStyles, useTheme } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import {
    describeArrival,
    describePackageStatus,
    getDestinationLabel,
} from "../../Domain/packages";
import { STATUS_ICONS } from "./statusIcons";

const MARKER_SIZE = 34;

// The share of the route that lies behind the package.
const PROGRESS_BY_STATUS = {
    pending: 0.06,
    in_transit: 0.45,
    exception: 0.7,
    out_for_delivery: 0.8,
    delivered: 1,
};

function getDestinationIcon({ direction, isStorePickup }) {
    if (direction === "outbound") {
        return User;
    }
    return isStorePickup ? Store : House;
}

/** The first place that reported the package before its last mile. */
function findOrigin(events) {
    return events
        .filter(
            ({ code, location }) =>
                location && ["pending", "in_transit"].includes(code),
        )
        .pop()?.location;
}

const PackageHero = ({ parcel }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const calendar = useCalendar();
    const progress = PROGRESS_BY_STATUS[parcel.status];
    const isDelivered = parcel.status === "delivered";
    const origin = findOrigin(parcel.events);

    return (
        <View style={styles.hero}>
            <View style={[styles.row, styles.headline]}>
                <AppText
                    variant="headline"
                    color="onPrimary"
                    maxFontSizeMultiplier={1.2}
                >
                    {describeArrival(parcel, calendar).headline}
                </AppText>
                {!isDelivered && (
                    <StatusPill
                        tone="accent"
                        label={describePackageStatus(parcel).label}
                    />
                )}
            </View>
            <View aria-hidden style={styles.row}>
                <View style={styles.originDot} />
                <View
                    style={[
                        styles.line,
                        styles.traveledLine,
                        { flex: progress },
                    ]}
                />
                <Tile
                    isRound
                    size={MARKER_SIZE}
                    backgroundColor={colors.accent}
                >
                    <Icon icon={STATUS_ICONS[parcel.status]} color="onAccent" />
                </Tile>
                {!isDelivered && (
                    <>
                        <View style={[styles.line, { flex: 1 - progress }]} />
                        <Tile
                            isRound
                            size={MARKER_SIZE}
                            backgroundColor={colors.headerInset}
                        >
                            <Icon
                                icon={getDestinationIcon(parcel)}
                                color="onPrimary"
                            />
                        </Tile>
                    </>
                )}
            </View>
            <View style={styles.row}>
                <AppText
                    variant="label"
                    color="onPrimary"
                    numberOfLines={1}
                    style={styles.endLabel}
                >
                    {origin ? (
                        <PostalAddress address={origin} />
                    ) : (
                        (parcel.retailer ?? parcel.carrier)
                    )}
                </AppText>
                <AppText
                    variant="label"
                    color="onPrimary"
                    align="right"
                    numberOfLines={1}
                    style={styles.endLabel}
                >
                    <FreeText text={getDestinationLabel(parcel) ?? "To you"} />
                </AppText>
            </View>
        </View>
    );
};

export default PackageHero;

const useStyles = createThemedStyles(({ colors }) => ({
    hero: { gap: spacing.xs, paddingHorizontal: spacing.xs },
    row: { flexDirection: "row", alignItems: "center" },
    headline: {
        flexWrap: "wrap",
        justifyContent: "space-between",
        gap: spacing.xs,
        marginBottom: 10,
    },
    originDot: {
        width: 10,
        height: 10,
        marginRight: -2,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
    line: { height: 4, backgroundColor: colors.onPrimaryFaint },
    traveledLine: { backgroundColor: colors.accent },
    endLabel: { flex: 1 },
}));
