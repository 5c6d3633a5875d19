import { ALL_ROLES } from "../../Domain/roles";
import ScannerScreen from "./ScannerScreen";

export const scannerRoutes = [
    { name: "Scanner", component: ScannerScreen, roles: ALL_ROLES },
];
