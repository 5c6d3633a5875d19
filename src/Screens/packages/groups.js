import MapPin from "lucide-react-native/icons/map-pin";
import PackageCheck from "lucide-react-native/icons/package-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";

// How the screens show each group. `previewCount` is its number of rows on the Packages tab.
export const GROUP_DISPLAY = {
    today: {
        shortTitle: "Today",
        previewCount: 5,
        emptyState: {
            icon: MapPin,
            title: "Nothing lands today",
            message: "A package shows here on the day it’s due.",
        },
    },
    inTransit: {
        shortTitle: "In transit",
        previewCount: 2,
        emptyState: {
            icon: Truck,
            title: "Nothing on the way",
            message: "A package shows here as soon as it ships.",
        },
    },
    delivered: {
        shortTitle: "Delivered",
        previewCount: 1,
        emptyState: {
            icon: PackageCheck,
            title: "No deliveries yet",
            message: "A package moves here once it arrives.",
        },
    },
    exception: {
        shortTitle: "Exception",
        previewCount: 3,
        emptyState: {
            icon: TriangleAlert,
            title: "No delivery problems",
            message: "Missed and delayed deliveries show here.",
        },
    },
};
