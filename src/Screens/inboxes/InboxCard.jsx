import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Pause from "lucide-react-native/icons/pause";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import IconButton from "../../Components/IconButton";
import ListRow from "../../Components/ListRow";
import EmailAddress from "../../Components/privacy/EmailAddress";
import ProgressBar from "../../Components/ProgressBar";
import StatusPill from "../../Components/StatusPill";
import { useCalendar } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { formatElapsedTime } from "../../Domain/dateLabels";
import { getServiceName, isScanRunning } from "../../Domain/inboxes";
import { formatCount, formatNumber, joinDetails } from "../../Domain/text";
import InboxRecovery from "./InboxRecovery";
import ProviderTile from "./ProviderTile";

const STATUS_PILLS = {
    connecting: { label: "Connecting", tone: "info", icon: RefreshCw },
    active: { label: "Active", tone: "success", icon: Check },
    paused: { label: "Paused", tone: "neutral", icon: Pause },
    error: { label: "Scan failed", tone: "danger", icon: CircleAlert },
    revoked: { label: "Revoked", tone: "danger", icon: X },
};
const SCANNING_PILL = { label: "Scanning", tone: "info", icon: RefreshCw };

const InboxCard = ({ inbox, onOpenActions }) => {
    const calendar = useCalendar();
    const { status, lastScanAt, scanReadCount, scanTotalCount } = inbox;
    const isRunning = isScanRunning(inbox);
    const hasProgress = isRunning && scanTotalCount > 0;
    const scanDetail = hasProgress
        ? `${formatNumber(scanReadCount)} of ${formatCount(scanTotalCount, "email")} read`
        : lastScanAt && `Last scan ${formatElapsedTime(lastScanAt, calendar)}`;

    return (
        <View style={styles.card}>
            <ListRow
                leading={<ProviderTile provider={inbox.provider} />}
                title={<EmailAddress address={inbox.address} />}
                subtitle={joinDetails(getServiceName(inbox), scanDetail)}
                trailing={
                    <View style={styles.actionsButton}>
                        <IconButton
                            icon={EllipsisVertical}
                            label="Inbox actions"
                            color="textSecondary"
                            onPress={onOpenActions}
                        />
                    </View>
                }
            />
            <View style={styles.details}>
                {hasProgress && (
                    <ProgressBar
                        label="Emails read"
                        progress={scanReadCount / scanTotalCount}
                    />
                )}
                <View style={styles.statusRow}>
                    <StatusPill
                        {...(isRunning && status !== "connecting"
                            ? SCANNING_PILL
                            : STATUS_PILLS[status])}
                    />
                    <AppText variant="label">
                        {formatCount(inbox.orderCount, "order")}
                        {isRunning && " so far"}
                    </AppText>
                </View>
                {!isRunning && <InboxRecovery key={inbox.id} inbox={inbox} />}
            </View>
        </View>
    );
};

export default InboxCard;

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.row },
    actionsButton: { marginHorizontal: -10 },
    details: { gap: spacing.md, paddingHorizontal: spacing.row },
    statusRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
    },
});
