import StatusPill from "../../Components/StatusPill";
import { useLocalQuery } from "../../Database/hooks";
import { countNewCancellations } from "../../Database/orders";
import { formatNumber } from "../../Domain/text";

export function useNewCancellationCount() {
    return useLocalQuery(["newCancellationCount"], countNewCancellations).data;
}

const CancellationsBadge = () => {
    const newCount = useNewCancellationCount();
    return (
        newCount > 0 && (
            <StatusPill
                tone="danger"
                label={`${formatNumber(newCount)} canceled`}
            />
        )
    );
};

export default CancellationsBadge;
