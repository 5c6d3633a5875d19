import Bell from "lucide-react-native/icons/bell";
import IconButton from "../../Components/IconButton";
import { openRoute } from "../../Routes/navigation";
import { useDuePickups, useUnreadAlertCount } from "./queries";

const AlertsButton = () => {
    const badgeCount = useUnreadAlertCount() + useDuePickups().length;
    return (
        <IconButton
            icon={Bell}
            label={badgeCount > 0 ? `Alerts, ${badgeCount} new` : "Alerts"}
            badgeCount={badgeCount}
            onPress={() => openRoute("Alerts")}
        />
    );
};

export default AlertsButton;
