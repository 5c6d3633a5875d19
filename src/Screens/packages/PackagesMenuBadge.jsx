import StatusPill from "../../Components/StatusPill";
import { formatNumber } from "../../Domain/text";
import { usePackageCount } from "./groupQueries";

const PackagesMenuBadge = () => {
    const todayCount = usePackageCount("today");
    return (
        todayCount > 0 && (
            <StatusPill
                tone="warning"
                label={`${formatNumber(todayCount)} today`}
            />
        )
    );
};

export default PackagesMenuBadge;
