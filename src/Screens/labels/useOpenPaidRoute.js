import { openRoute } from "../../Routes/navigation";
import { usePaidPlanCheck } from "../plan/usePaidPlanCheck";

/** Returns an openRoute for screens that create a label. On the free plan it opens Plan instead. */
export function useOpenPaidRoute() {
    const checkPaidPlan = usePaidPlanCheck();
    return function openPaidRoute(name, params) {
        if (checkPaidPlan("shipping labels")) {
            openRoute(name, params);
        }
    };
}
