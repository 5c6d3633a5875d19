import BellOff from "lucide-react-native/icons/bell-off";
import Banner from "../../Components/Banner";
import { useServices } from "../../Config/services";
import {
    useAreNotificationsAllowed,
    useRequestNotifications,
} from "../../Notifications/hooks";
import { usePreferencesStore } from "../../stores/preferencesStore";

const NotificationsOffBanner = () => {
    const { push } = useServices();
    const isAllowed = useAreNotificationsAllowed();
    const requestNotifications = useRequestNotifications();
    // After a refusal, only the phone's settings can turn notifications on.
    const wasRequested = usePreferencesStore(
        state => state.hasRequestedNotifications,
    );

    if (isAllowed !== false) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon={BellOff}
            title="Notifications are off"
            message="Alerts show in the app only."
            action={{
                label: "Turn on",
                onPress: wasRequested
                    ? push.openSettings
                    : requestNotifications,
            }}
        />
    );
};

export default NotificationsOffBanner;
