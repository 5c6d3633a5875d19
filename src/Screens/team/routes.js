import { OWNER_ROLES } from "../../Domain/roles";
import InviteScreen from "./InviteScreen";
import TeamScreen from "./TeamScreen";

export const teamRoutes = [
    { name: "Team", component: TeamScreen, roles: OWNER_ROLES },
    { name: "Invite", component: InviteScreen, roles: OWNER_ROLES },
];
