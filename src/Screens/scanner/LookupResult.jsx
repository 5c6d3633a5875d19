import { ActivityIndicator } from "react-native";
import Banner from "../../Components/Banner";
import { useRole } from "../../Config/team";
import { useLocalQuery } from "../../Database/hooks";
import { findMatch } from "./matchKinds";
import NoMatch from "./NoMatch";

const LookupResult = ({ codes, onScanNext }) => {
    const role = useRole();
    const matchQuery = useLocalQuery(["scanMatch", codes], database =>
        findMatch(database, { codes, role }),
    );

    if (matchQuery.isPending) {
        return <ActivityIndicator aria-label="Loading" />;
    }
    if (matchQuery.isError) {
        return (
            <Banner
                tone="danger"
                title="We couldn’t look that up"
                action={{ label: "Try again", onPress: matchQuery.refetch }}
            />
        );
    }
    if (matchQuery.data === null) {
        return <NoMatch code={codes[0]} onScanNext={onScanNext} />;
    }
    const { kind, record } = matchQuery.data;
    return (
        <kind.Card
            record={record}
            onOpen={role !== "packer" && (() => kind.openRecord(record))}
            onScanNext={onScanNext}
        />
    );
};

export default LookupResult;
