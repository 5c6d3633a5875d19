import SummaryStrip from "../../Components/SummaryStrip";
import { useTotalsQuery } from "../../Database/hooks";
import { countUnshipped } from "../../Database/shipments";
import { formatNumber } from "../../Domain/text";

export function useUnshippedCounts() {
    return useTotalsQuery(["unshippedCounts"], countUnshipped).data;
}

const ShippingSummary = () => {
    const counts = useUnshippedCounts();
    const formatFigure = name => counts && formatNumber(counts[name]);

    return (
        <SummaryStrip
            items={[
                {
                    label: "To pack",
                    value: formatFigure("toPack"),
                    isHighlighted: true,
                },
                { label: "Packed", value: formatFigure("packed") },
                { label: "Needs a label", value: formatFigure("unlabeled") },
            ]}
        />
    );
};

export default ShippingSummary;
