import AlertsScreen from "./AlertsScreen";

export const alertRoutes = [{ name: "Alerts", component: AlertsScreen }];
