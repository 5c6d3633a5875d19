import { useTeam } from "../../Config/team";
import { getCurrentPlan } from "../../Domain/plans";
import { openRoute } from "../../Routes/navigation";

/**
 * Returns `checkPaidPlan(featureName)`, which is true on a paid plan. Otherwise it opens the Plan
 * screen with the reason and is false. It needs no connection.
 */
export function usePaidPlanCheck() {
    const team = useTeam();
    return function checkPaidPlan(featureName) {
        const isPaid = getCurrentPlan(team) !== "free";
        if (!isPaid) {
            openRoute("Plan", {
                reason: `The Free plan doesn’t include ${featureName}. Upgrade to Basic or higher.`,
            });
        }
        return isPaid;
    };
}
