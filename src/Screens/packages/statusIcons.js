import Check from "lucide-react-native/icons/check";
import Package from "lucide-react-native/icons/package";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";

export const STATUS_ICONS = {
    pending: Package,
    in_transit: Truck,
    out_for_delivery: Truck,
    delivered: Check,
    exception: TriangleAlert,
};
