import CircleX from "lucide-react-native/icons/circle-x";
import MailWarning from "lucide-react-native/icons/mail-warning";
import PackageCheck from "lucide-react-native/icons/package-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

export const ALERT_KINDS = {
    cancellation: { label: "Cancellations", icon: CircleX, tone: "danger" },
    delivery: { label: "Deliveries", icon: PackageCheck, tone: "success" },
    exception: {
        label: "Delivery problems",
        icon: TriangleAlert,
        tone: "danger",
    },
    inbox_revoked: {
        label: "Disconnected inboxes",
        icon: MailWarning,
        tone: "warning",
        isOwnerOnly: true,
    },
};
