import ExportScreen from "./ExportScreen";

export const exportRoutes = [{ name: "Export", component: ExportScreen }];
