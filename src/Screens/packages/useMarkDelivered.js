import { showToast } from "../../Components/toasts";
import { useLocalMutation } from "../../Database/hooks";
import {
    markPackagesDelivered,
    undoPackageDeliveries,
} from "../../Database/packageEdits";
import { formatCount } from "../../Domain/text";

/** Returns a mutation that marks a list of package IDs delivered, and offers to undo that. */
export function useMarkDelivered() {
    const undoDeliveries = useLocalMutation(undoPackageDeliveries);
    return useLocalMutation(markPackagesDelivered, {
        onSuccess: (result, ids) =>
            showToast(
                `${formatCount(ids.length, "package")} marked delivered`,
                {
                    action: {
                        label: "Undo",
                        onPress: () => undoDeliveries.mutate(ids),
                    },
                },
            ),
    });
}
