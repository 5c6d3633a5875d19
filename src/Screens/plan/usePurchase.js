import { useMutation, useQuery } from "@tanstack/react-query";
import { useApiMutation } from "../../Api/hooks";
import { verifyReceipt } from "../../Api/plan";
import { showError, showToast } from "../../Components/toasts";
import { useServices } from "../../Config/services";
import { PLANS } from "../../Domain/plans";
import { useCapabilitiesStore } from "../../stores/capabilitiesStore";

// By Entitlement status. A canceled purchase needs no message.
const FAILURE_MESSAGES = {
    refused: "The store declined the purchase. Your plan hasn’t changed.",
    missing: "This store account has no subscription to restore.",
    unavailable: "Purchases aren’t available right now.",
};

/** The store's products. None are offered if the server could not verify their receipts. */
export function useProductsQuery() {
    const { billing } = useServices();
    const canVerify = useCapabilitiesStore(state => state.hasReceiptBackend);
    return useQuery({
        queryKey: ["billingProducts", canVerify],
        queryFn: () => (canVerify ? billing.getProducts() : []),
    });
}

export function usePurchase({ onPlanChange }) {
    const { billing } = useServices();

    // A mutation of its own, so that Retry resends the receipt and never buys again.
    const verification = useApiMutation(verifyReceipt, {
        onSuccess(team) {
            showToast(`You’re on ${PLANS[team.plan].name}`);
            onPlanChange();
        },
    });

    const storeRequest = useMutation({
        mutationFn: requestEntitlement => requestEntitlement(),
        onSuccess({ status, receipt }) {
            if (status === "granted") {
                verification.mutate(receipt);
            } else if (status in FAILURE_MESSAGES) {
                showToast(FAILURE_MESSAGES[status], { type: "error" });
            }
        },
        onError: error => showError(error),
    });

    return {
        isPending: storeRequest.isPending || verification.isPending,
        buyProduct: ({ id }) => storeRequest.mutate(() => billing.purchase(id)),
        restorePurchase: () => storeRequest.mutate(() => billing.restore()),
    };
}
