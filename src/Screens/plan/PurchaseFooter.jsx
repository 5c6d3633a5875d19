import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Amount from "../../Components/privacy/Amount";
import { useTeam } from "../../Config/team";
import {
    getCurrentPlan,
    isUpgrade,
    PERIOD_NAMES,
    PLANS,
} from "../../Domain/plans";
import { useIsOffline } from "../../stores/syncStore";

function getButtonProps({ team, product: { plan, period }, isOffline }) {
    const currentPlan = getCurrentPlan(team);
    if (plan === currentPlan && period === team.planPeriod) {
        return { label: "This is your plan", isDisabled: true };
    }
    if (isOffline) {
        return { label: "Needs connection", isDisabled: true };
    }
    if (plan === currentPlan) {
        return { label: `Switch to ${PERIOD_NAMES[period].toLowerCase()}` };
    }
    const verb = isUpgrade(currentPlan, plan) ? "Upgrade" : "Switch";
    return { label: `${verb} to ${PLANS[plan].name}` };
}

const PurchaseFooter = ({ product, isPending, onBuy }) => {
    const team = useTeam();
    const isOffline = useIsOffline();
    return (
        <>
            <AppText variant="caption" color="textSecondary" align="center">
                Renews at{" "}
                <Amount cents={product.price} currency={product.currency} /> a{" "}
                {product.period}. Cancel any time.
            </AppText>
            <Button
                {...getButtonProps({ team, product, isOffline })}
                isLoading={isPending}
                onPress={onBuy}
            />
        </>
    );
};

export default PurchaseFooter;
