import AppWindow from "lucide-react-native/icons/app-window";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Box from "lucide-react-native/icons/box";
import Car from "lucide-react-native/icons/car";
import Megaphone from "lucide-react-native/icons/megaphone";
import Printer from "lucide-react-native/icons/printer";
import Truck from "lucide-react-native/icons/truck";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import Warehouse from "lucide-react-native/icons/warehouse";

// `tone` colors a category's icon, and `color` its segment of the stacked bar.
const OTHER_CATEGORY = {
    name: "Other",
    icon: Wallet,
    tone: "neutral",
    color: "controlInactive",
};

export const CATEGORIES = [
    { name: "Supplies", icon: Box, tone: "warning", color: "accent" },
    { name: "Mileage", icon: Car, tone: "success", color: "successFill" },
    { name: "Storage", icon: Warehouse, tone: "info", color: "primary" },
    {
        name: "Software",
        icon: AppWindow,
        tone: "pending",
        color: "pendingFill",
    },
    { name: "Postage", icon: Truck, tone: "info", color: "chartBar" },
    { name: "Equipment", icon: Printer, tone: "neutral", color: "neutral" },
    {
        name: "Advertising",
        icon: Megaphone,
        tone: "danger",
        color: "dangerFill",
    },
    {
        name: "Memberships",
        icon: BadgeCheck,
        tone: "pending",
        color: "pending",
    },
    { name: "Contract labor", icon: Users, tone: "success", color: "success" },
    OTHER_CATEGORY,
];

/** The API accepts any category name. An unlisted one looks like "Other". */
export function getCategory(name) {
    return (
        CATEGORIES.find(category => category.name === name) ?? OTHER_CATEGORY
    );
}
