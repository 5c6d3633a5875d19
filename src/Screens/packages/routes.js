import PackageDetailScreen from "./PackageDetailScreen";
import PackageFormScreen from "./PackageFormScreen";
import PackageGroupScreen from "./PackageGroupScreen";
import PackageOrdersScreen from "./PackageOrdersScreen";
import PackagesMenuBadge from "./PackagesMenuBadge";
import PackagesScreen from "./PackagesScreen";
import ReminderFormScreen from "./ReminderFormScreen";
import StalePackagesScreen from "./StalePackagesScreen";

export const packageRoutes = [
    {
        name: "Packages",
        component: PackagesScreen,
        MenuBadge: PackagesMenuBadge,
    },
    { name: "PackageGroup", component: PackageGroupScreen },
    { name: "StalePackages", component: StalePackagesScreen },
    { name: "PackageDetail", component: PackageDetailScreen },
    { name: "PackageForm", component: PackageFormScreen },
    { name: "PackageOrders", component: PackageOrdersScreen },
    { name: "ReminderForm", component: ReminderFormScreen },
];
