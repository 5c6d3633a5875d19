import RejectedEditFormScreen from "./RejectedEditFormScreen";
import RejectedEditsScreen from "./RejectedEditsScreen";

export const rejectedEditRoutes = [
    { name: "RejectedEdits", component: RejectedEditsScreen },
    { name: "RejectedEditForm", component: RejectedEditFormScreen },
];
