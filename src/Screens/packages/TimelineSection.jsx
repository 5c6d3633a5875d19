import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import Section from "../../Components/Section";
import { useCalendar } from "../../Config/team";
import { formatElapsedTime } from "../../Domain/dateLabels";
import { useCapabilitiesStore } from "../../stores/capabilitiesStore";
import { useIsOffline } from "../../stores/syncStore";
import TimelineEntry from "./TimelineEntry";

function describeSources({ carrier, trackingNumber }, hasTrackingBackend) {
    const carrierName = carrier || "the carrier";
    if (!trackingNumber) {
        return "Updates come from the store’s emails.";
    }
    return hasTrackingBackend
        ? `Updates come from ${carrierName} and from your emails.`
        : `Updates come from your emails. For more of them, ask ${carrierName} to email you about deliveries.`;
}

function listEntries({ events, createdAt }) {
    const creation = {
        id: "creation",
        at: createdAt,
        code: "pending",
        description: "Tracking number added",
        source: "user",
    };
    return events.length > 0 ? events : [creation];
}

const TimelineSection = ({ parcel }) => {
    const calendar = useCalendar();
    const isOffline = useIsOffline();
    const hasTrackingBackend = useCapabilitiesStore(
        state => state.hasTrackingBackend,
    );
    const entries = listEntries(parcel);
    const updatedAt = [parcel.lastPolledAt, parcel.lastEventAt]
        .filter(Boolean)
        .sort()
        .pop();
    const needsConnection =
        parcel.status !== "delivered" &&
        (isOffline || parcel.isTrackingUnreachable);

    return (
        <Section
            title="Timeline"
            detail={
                updatedAt && `Updated ${formatElapsedTime(updatedAt, calendar)}`
            }
        >
            {needsConnection && (
                <Banner
                    tone="warning"
                    icon={WifiOff}
                    title="Needs connection"
                    message={`This is the last we heard. ${isOffline ? "It updates when you’re back online." : "We’ll keep trying the carrier."}`}
                />
            )}
            <Card isPadded>
                <View>
                    {entries.map((event, index) => (
                        <TimelineEntry
                            key={event.id}
                            event={event}
                            isNewest={index === 0}
                            isOldest={index === entries.length - 1}
                        />
                    ))}
                </View>
            </Card>
            <AppText variant="caption" color="textSecondary" align="center">
                {describeSources(parcel, hasTrackingBackend)}
            </AppText>
        </Section>
    );
};

export default TimelineSection;
