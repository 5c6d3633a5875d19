import { View } from "react-native";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import FreeText from "../../Components/privacy/FreeText";
import PostalAddress from "../../Components/privacy/PostalAddress";
import Tile from "../../Components/Tile";
import { useCalendar } from "../../Config/team";
import { createThemedStyles, useTheme } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { formatRelativeDay, formatTime } from "../../Domain/dateLabels";
import { getLocalDay } from "../../Domain/dates";
import { STATUS_ICONS } from "./statusIcons";

const MARKER_SIZE = 28;
const DOT_SIZE = 10;

const SOURCE_LABELS = {
    email: "From your email",
    carrier: "From the carrier",
    user: "Set by your team",
};

const TimelineEntry = ({ event, isNewest, isOldest }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const calendar = useCalendar();
    return (
        <View accessible style={styles.entry}>
            <View style={styles.rail}>
                {!isOldest && <View style={styles.line} />}
                {isNewest ? (
                    <Tile
                        isRound
                        size={MARKER_SIZE}
                        backgroundColor={colors.accent}
                    >
                        <Icon
                            icon={STATUS_ICONS[event.code]}
                            color="onAccent"
                            size={15}
                        />
                    </Tile>
                ) : (
                    <View
                        style={[
                            styles.dot,
                            event.code === "exception" && styles.exceptionDot,
                        ]}
                    />
                )}
            </View>
            <View style={[styles.texts, !isOldest && styles.spacedTexts]}>
                <AppText weight={isNewest ? "semiBold" : "medium"}>
                    <FreeText text={event.description} />
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {event.location ? (
                        <PostalAddress address={event.location} />
                    ) : (
                        SOURCE_LABELS[event.source]
                    )}
                </AppText>
            </View>
            <View style={styles.time}>
                <AppText variant="label">
                    {formatRelativeDay(
                        getLocalDay(event.at, calendar.timeZone),
                        calendar,
                    )}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {formatTime(event.at, calendar)}
                </AppText>
            </View>
        </View>
    );
};

export default TimelineEntry;

const useStyles = createThemedStyles(({ colors }) => ({
    entry: { flexDirection: "row", gap: spacing.md },
    rail: { alignItems: "center", width: 40 },
    // From the center of this entry's marker to the center of the next one.
    line: {
        position: "absolute",
        top: MARKER_SIZE / 2,
        bottom: -MARKER_SIZE / 2,
        width: 2,
        backgroundColor: colors.chartBar,
    },
    dot: {
        width: DOT_SIZE,
        height: DOT_SIZE,
        marginTop: (MARKER_SIZE - DOT_SIZE) / 2,
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
    exceptionDot: { backgroundColor: colors.dangerFill },
    texts: { flex: 1, paddingTop: spacing.xs },
    spacedTexts: { paddingBottom: spacing.row },
    time: { alignItems: "flex-end", gap: 1, paddingTop: 5 },
}));
