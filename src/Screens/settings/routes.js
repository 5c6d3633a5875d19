import { OWNER_ROLES } from "../../Domain/roles";
import CurrencyScreen from "./CurrencyScreen";
import DisplayNameScreen from "./DisplayNameScreen";
import SettingsScreen from "./SettingsScreen";
import TeamNameScreen from "./TeamNameScreen";
import TimeZoneScreen from "./TimeZoneScreen";

export const settingsRoutes = [
    { name: "Settings", component: SettingsScreen },
    { name: "DisplayName", component: DisplayNameScreen },
    { name: "TeamName", component: TeamNameScreen, roles: OWNER_ROLES },
    { name: "TimeZone", component: TimeZoneScreen, roles: OWNER_ROLES },
    { name: "Currency", component: CurrencyScreen, roles: OWNER_ROLES },
];
