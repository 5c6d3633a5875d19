import { View } from "react-native";
import AppText from "../../Components/AppText";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import EmailAddress from "../../Components/privacy/EmailAddress";
import { useCalendar } from "../../Config/team";
import { createThemedStyles } from "../../Config/theme";
import { radii } from "../../Config/tokens";
import { getAlertTarget } from "../../Domain/alerts";
import { formatTimeOrDay } from "../../Domain/dateLabels";
import { openTarget } from "../../Notifications/notifier";
import { ALERT_KINDS } from "./alertKinds";

const AlertRow = ({ alert }) => {
    const styles = useStyles();
    const calendar = useCalendar();
    const { icon, tone } = ALERT_KINDS[alert.kind];
    return (
        <ListRow
            leading={<IconTile icon={icon} tone={tone} />}
            title={alert.title}
            subtitle={
                alert.inboxId ? (
                    <EmailAddress address={alert.body} />
                ) : (
                    alert.body
                )
            }
            trailing={
                <>
                    <AppText variant="caption" color="textSecondary">
                        {formatTimeOrDay(alert.createdAt, calendar)}
                    </AppText>
                    <View
                        style={[styles.dot, alert.isUnread && styles.unreadDot]}
                    />
                </>
            }
            onPress={() => openTarget(getAlertTarget(alert))}
        />
    );
};

export default AlertRow;

const useStyles = createThemedStyles(({ colors }) => ({
    dot: { width: 8, height: 8, marginVertical: 6, borderRadius: radii.pill },
    unreadDot: { backgroundColor: colors.primary },
}));
