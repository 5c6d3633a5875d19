import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import X from "lucide-react-native/icons/x";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import { CONNECTION_STEPS } from "./connectionSteps";

const TILES_BY_OUTCOME = {
    passed: { icon: Check, tone: "success" },
    failed: { icon: X, tone: "danger" },
    skipped: { icon: Minus, tone: "neutral" },
};

function getOutcome(index, failedIndex) {
    if (index === failedIndex) {
        return "failed";
    }
    return index < failedIndex ? "passed" : "skipped";
}

const ConnectionTestResult = ({ failedStep }) => (
    <Section isMinor title="Connection test">
        <RowGroup>
            {CONNECTION_STEPS.map((step, index) => {
                const outcome = getOutcome(
                    index,
                    CONNECTION_STEPS.indexOf(failedStep),
                );
                return (
                    <ListRow
                        key={step.errorTitle}
                        isDense
                        leading={<IconTile {...TILES_BY_OUTCOME[outcome]} />}
                        title={step.labels[outcome]}
                    />
                );
            })}
        </RowGroup>
    </Section>
);

export default ConnectionTestResult;
