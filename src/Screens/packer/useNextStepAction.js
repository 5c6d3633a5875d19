import Package from "lucide-react-native/icons/package";
import Truck from "lucide-react-native/icons/truck";

import { showToast } from "../../Components/toasts";
import { useLocalMutation } from "../../Database/hooks";
import { setShipState } from "../../Database/sales";

const NEXT_STEPS = {
    to_pack: { shipState: "packed", icon: Package },
    packed: { shipState: "shipped", icon: Truck },
};

/** Returns the Button props that advance a sale's ship state, or null once it has shipped. */
export function useNextStepAction({ id, shipState }) {
    const undoing = useLocalMutation(setShipState);
    const advancing = useLocalMutation(setShipState, {
        // The row may show another sale by now, so this reads only the mutation's variables.
        onSuccess: (result, change) =>
            showToast(`Marked ${change.shipState}`, {
                action: {
                    label: "Undo",
                    onPress: () =>
                        undoing.mutate({
                            id: change.id,
                            shipState: change.previousState,
                        }),
                },
            }),
    });
    const nextStep = NEXT_STEPS[shipState];

    if (!nextStep) {
        return null;
    }
    return {
        label: `Mark ${nextStep.shipState}`,
        icon: nextStep.icon,
        onPress: () =>
            advancing.mutate({
                id,
                shipState: nextStep.shipState,
                previousState: shipState,
            }),
    };
}
