import StatusPill from "../../Components/StatusPill";
import { useLocalQuery } from "../../Database/hooks";
import { countReviewEntries } from "../../Database/review";
import { formatNumber } from "../../Domain/text";

const ReviewBadge = () => {
    const { data: entryCount } = useLocalQuery(
        ["reviewEntryCount"],
        countReviewEntries,
    );
    return (
        entryCount > 0 && (
            <StatusPill
                tone="warning"
                label={`${formatNumber(entryCount)} to check`}
            />
        )
    );
};

export default ReviewBadge;
