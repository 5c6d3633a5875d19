import { Fragment, useState } from "react";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Divider from "../../Components/Divider";
import FreeText from "../../Components/privacy/FreeText";
import TextButton from "../../Components/TextButton";
import Touchable from "../../Components/Touchable";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { groupByStatus } from "../../Domain/drops";
import { formatNumber } from "../../Domain/text";
import StatusTile from "./StatusTile";

const COLLAPSED_ROW_COUNT = 5;

const GroupRow = ({ group, onPress }) => {
    const styles = useStyles();
    const statusGroups = groupByStatus(group.orders).filter(
        ({ orders }) => orders.length > 0,
    );
    return (
        <Touchable
            accessibilityHint={statusGroups
                .map(({ status, orders }) => `${orders.length} ${status}`)
                .join(", ")}
            onPress={onPress}
            style={styles.row}
        >
            <AppText variant="label" numberOfLines={1} style={styles.label}>
                <FreeText text={group.label} />
            </AppText>
            {statusGroups.map(({ status, orders }) => (
                <StatusTile
                    key={status}
                    status={status}
                    orderCount={orders.length}
                />
            ))}
        </Touchable>
    );
};

/** Each of `groups` is { key, label, orders }. */
const DropBreakdown = ({ title, groups, onOpenOrders }) => {
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleGroups = isExpanded
        ? groups
        : groups.slice(0, COLLAPSED_ROW_COUNT);
    return (
        <View style={styles.panel}>
            <AppText role="heading" variant="label" color="textSecondary">
                {title}
            </AppText>
            {visibleGroups.map((group, index) => (
                <Fragment key={group.key}>
                    {index > 0 && <Divider />}
                    <GroupRow
                        group={group}
                        onPress={() => onOpenOrders(group)}
                    />
                </Fragment>
            ))}
            {visibleGroups.length < groups.length && (
                <TextButton
                    label={`Show all ${formatNumber(groups.length)}`}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </View>
    );
};

export default DropBreakdown;

const useStyles = createThemedStyles(({ colors }) => ({
    panel: {
        paddingHorizontal: spacing.md,
        paddingTop: spacing.md,
        borderRadius: radii.field,
        backgroundColor: colors.background,
    },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    label: { flex: 1 },
}));
