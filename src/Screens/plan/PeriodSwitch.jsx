import SegmentedControl from "../../Components/SegmentedControl";
import StatusPill from "../../Components/StatusPill";
import { PERIOD_NAMES } from "../../Domain/plans";

const PeriodSwitch = ({ savingsPercent, ...controlProps }) => (
    <SegmentedControl
        options={[
            { value: "month", label: PERIOD_NAMES.month },
            {
                value: "year",
                label: PERIOD_NAMES.year,
                trailing: savingsPercent > 0 && (
                    <StatusPill
                        tone="accent"
                        label={`Save ${savingsPercent}%`}
                    />
                ),
            },
        ]}
        {...controlProps}
    />
);

export default PeriodSwitch;
