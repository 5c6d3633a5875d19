import ChartColumn from "lucide-react-native/icons/chart-column";
import Download from "lucide-react-native/icons/download";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Package from "lucide-react-native/icons/package";
import Printer from "lucide-react-native/icons/printer";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ScanLine from "lucide-react-native/icons/scan-line";
import Tag from "lucide-react-native/icons/tag";
import Truck from "lucide-react-native/icons/truck";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import Zap from "lucide-react-native/icons/zap";

// The drawer's entries, by route name. It lists those that the member's role can open.
export const menuGroups = [
    {
        tone: "info",
        icons: {
            Home: House,
            Orders: ReceiptText,
            Review: ListChecks,
            Drops: Zap,
            Packages: Truck,
            Scanner: ScanLine,
            Inventory: Package,
        },
    },
    {
        tone: "success",
        icons: {
            Sales: Tag,
            Labels: Printer,
            Expenses: Wallet,
            Profit: ChartColumn,
            Taxes: Landmark,
            Export: Download,
        },
    },
    { tone: "pending", icons: { Inboxes: Mail, Places: MapPin, Team: Users } },
];

export const routeIcons = Object.assign(
    {},
    ...menuGroups.map(group => group.icons),
);
