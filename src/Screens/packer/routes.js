import { PACKER_ROLES } from "../../Domain/roles";
import PackerHomeScreen from "./PackerHomeScreen";

export const packerRoutes = [
    { name: "PackerHome", component: PackerHomeScreen, roles: PACKER_ROLES },
];
