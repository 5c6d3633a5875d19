import { useRoute } from "@react-navigation/native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";
import { useServices } from "../../Config/services";
import { useCalendar, useRole } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { formatTimeOrDay } from "../../Domain/dateLabels";
import { formatCount, joinDetails } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import { useIsOffline, useSyncStore } from "../../stores/syncStore";
import Banner from "../Banner";

/** "Last synced 9:12 AM · 2 edits waiting" */
export function useSyncSummary() {
    const calendar = useCalendar();
    const lastSyncedAt = useSyncStore(state => state.lastSyncedAt);
    const queuedCount = useSyncStore(state => state.queuedCount);
    return joinDetails(
        lastSyncedAt
            ? `Last synced ${formatTimeOrDay(lastSyncedAt, calendar)}`
            : "Not synced yet",
        queuedCount > 0 && `${formatCount(queuedCount, "edit")} waiting`,
    );
}

function useBannerProps() {
    const route = useRoute();
    const role = useRole();
    const { syncEngine } = useServices();
    const { error, isComplete, progress, rejectedCount } = useSyncStore();
    const isOffline = useIsOffline();
    const summary = useSyncSummary();

    if (isOffline || error) {
        return {
            tone: "inverse",
            icon: isOffline ? WifiOff : CloudAlert,
            title: isOffline ? "You’re offline" : "Couldn’t sync",
            message: summary,
            action: { label: "Retry", onPress: syncEngine.synchronize },
        };
    }
    if (!isComplete && progress > 0) {
        return {
            icon: CloudDownload,
            title: `Syncing, ${Math.floor(100 * progress)}% done`,
            message: "Totals appear when it finishes.",
        };
    }
    // A packer's rejected edits are listed on Packer Home.
    if (
        rejectedCount > 0 &&
        role !== "packer" &&
        !route.name.startsWith("RejectedEdit")
    ) {
        return {
            tone: "danger",
            title: `Couldn’t save ${formatCount(rejectedCount, "edit")}`,
            message: "Your values are kept until you decide.",
            action: {
                label: "Review",
                onPress: () => openRoute("RejectedEdits"),
            },
        };
    }
    return null;
}

const SyncBanner = () => {
    const bannerProps = useBannerProps();
    return bannerProps && <Banner {...bannerProps} style={styles.banner} />;
};

export default SyncBanner;

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
