import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

export const TAB_NAMES = ["Home", "Orders", "Packages", "Inventory", "Sales"];

/** Opens any route from anywhere. Opening a tab closes the screens above the tabs. */
export function openRoute(name, params) {
    if (TAB_NAMES.includes(name)) {
        navigationRef.navigate("Tabs", { screen: name, params }, { pop: true });
    } else {
        navigationRef.navigate(name, params);
    }
}
