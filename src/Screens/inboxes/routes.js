import { OWNER_ROLES } from "../../Domain/roles";
import AddInboxScreen from "./AddInboxScreen";
import ImapFormScreen from "./ImapFormScreen";
import InboxesMenuBadge from "./InboxesMenuBadge";
import InboxesScreen from "./InboxesScreen";
import OlderMailScreen from "./OlderMailScreen";

export const inboxRoutes = [
    { name: "Inboxes", component: InboxesScreen, MenuBadge: InboxesMenuBadge },
    { name: "AddInbox", component: AddInboxScreen },
    { name: "ImapForm", component: ImapFormScreen },
    { name: "OlderMail", component: OlderMailScreen },
].map(route => ({ ...route, roles: OWNER_ROLES }));
