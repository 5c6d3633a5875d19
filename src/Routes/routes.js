import { MANAGER_ROLES } from "../Domain/roles";
import { alertRoutes } from "../Screens/alerts/routes";
import { expenseRoutes } from "../Screens/expenses/routes";
import { exportRoutes } from "../Screens/export/routes";
import { inboxRoutes } from "../Screens/inboxes/routes";
import { inventoryRoutes } from "../Screens/inventory/routes";
import { labelRoutes } from "../Screens/labels/routes";
import { onboardingRoutes } from "../Screens/onboarding/routes";
import { packageRoutes } from "../Screens/packages/routes";
import { packerRoutes } from "../Screens/packer/routes";
import { placeRoutes } from "../Screens/places/routes";
import { planRoutes } from "../Screens/plan/routes";
import { profitRoutes } from "../Screens/profit/routes";
import { rejectedEditRoutes } from "../Screens/rejectedEdits/routes";
import { scannerRoutes } from "../Screens/scanner/routes";
import { saleRoutes } from "../Screens/sales/routes";
import { settingsRoutes } from "../Screens/settings/routes";
import { taxRoutes } from "../Screens/taxes/routes";
import { teamRoutes } from "../Screens/team/routes";
import { dashboardRoutes } from "../Screens/dashboard/routes";
import { orderRoutes } from "../Screens/orders/routes";
import { reviewRoutes } from "../Screens/review/routes";
import { dropRoutes } from "../Screens/drops/routes";

// A route is { name, component, roles?, MenuBadge? }. `roles` defaults to owners and helpers;
// `MenuBadge` is a component shown beside its drawer entry.
const routes = [
    ...dashboardRoutes,
    ...inboxRoutes,
    ...inventoryRoutes,
    ...onboardingRoutes,
    ...placeRoutes,
    ...planRoutes,
    ...rejectedEditRoutes,
    ...saleRoutes,
    ...expenseRoutes,
    ...profitRoutes,
    ...taxRoutes,
    ...exportRoutes,
    ...settingsRoutes,
    ...teamRoutes,
    ...orderRoutes,
    ...reviewRoutes,
    ...dropRoutes,
    ...alertRoutes,
    ...packageRoutes,
    ...scannerRoutes,
    ...labelRoutes,
    ...packerRoutes,
];

export function listRoutes(role) {
    return routes.filter(({ roles = MANAGER_ROLES }) => roles.includes(role));
}
