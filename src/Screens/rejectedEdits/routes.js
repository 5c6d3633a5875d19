import { ALL_ROLES } from "../../Domain/roles";
import RejectedEditFormScreen from "./RejectedEditFormScreen";
import RejectedEditsScreen from "./RejectedEditsScreen";

export const rejectedEditRoutes = [
    { name: "RejectedEdits", component: RejectedEditsScreen, roles: ALL_ROLES },
    { name: "RejectedEditForm", component: RejectedEditFormScreen },
];
