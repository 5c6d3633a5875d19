import CircleCheck from "lucide-react-native/icons/circle-check";
import Banner from "../../Components/Banner";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import { useRole } from "../../Config/team";
import { formatCount } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import { useSyncStore } from "../../stores/syncStore";
import { PROBLEM_KINDS } from "./problemKinds";

const ProblemRow = ({ problem: { kind, count, ...rowParams } }) => {
    const { icon, titles, effect, route, params, isOwnerOnly } =
        PROBLEM_KINDS[kind];
    const canFix = useRole() === "owner" || !isOwnerOnly;
    const openFix = () => openRoute(route, { ...params, ...rowParams });

    return (
        <ListRow
            isMultiline
            leading={<IconTile icon={icon} tone="warning" />}
            title={formatCount(count, ...titles)}
            subtitle={canFix ? effect : `${effect}. Ask the team’s owner.`}
            onPress={canFix ? openFix : undefined}
        />
    );
};

const TaxProblems = ({ problems }) => {
    const rejectedCount = useSyncStore(state => state.rejectedCount);
    const allProblems =
        rejectedCount > 0
            ? [...problems, { kind: "rejectedEdits", count: rejectedCount }]
            : problems;

    if (allProblems.length === 0) {
        return (
            <Banner
                tone="success"
                icon={CircleCheck}
                title="Nothing to fix"
                message="Every purchase has a cost, and nothing waits for review."
            />
        );
    }
    return (
        <Section title="Fix before you file">
            <RowGroup>
                {allProblems.map(problem => (
                    <ProblemRow key={problem.kind} problem={problem} />
                ))}
            </RowGroup>
        </Section>
    );
};

export default TaxProblems;
