import DashboardScreen from "./DashboardScreen";

export const dashboardRoutes = [{ name: "Home", component: DashboardScreen }];
