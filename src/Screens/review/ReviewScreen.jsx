import Check from "lucide-react-native/icons/check";
import EmptyState from "../../Components/EmptyState";
import CardList from "../../Components/layout/CardList";
import ScreenLayout from "../../Components/layout/ScreenLayout";
import { usePagedQuery } from "../../Database/hooks";
import { listReviewEntries } from "../../Database/review";
import { openRoute } from "../../Routes/navigation";
import { HeldEmailEntry, UnreadableEmailEntry } from "./EmailEntry";
import OrderEntry from "./OrderEntry";
import RefundEntry from "./RefundEntry";

const SECTIONS = {
    held: { title: "Held mail", Entry: HeldEmailEntry },
    refund: { title: "Refunds to record", Entry: RefundEntry },
    order: { title: "Orders to check", Entry: OrderEntry },
    not_understood: {
        title: "Mail we couldn’t read",
        Entry: UnreadableEmailEntry,
    },
};

function renderEntry(entry) {
    const { Entry } = SECTIONS[entry.kind];
    return <Entry key={entry.id} entry={entry} />;
}

const ReviewScreen = () => {
    const entriesQuery = usePagedQuery(["reviewEntries"], listReviewEntries);
    return (
        <ScreenLayout isTopLevel title="Review" query={entriesQuery}>
            <CardList
                hasSeparateCards
                query={entriesQuery}
                renderRow={renderEntry}
                getSection={entry => ({ title: SECTIONS[entry.kind].title })}
                emptyState={
                    <EmptyState
                        icon={Check}
                        title="Nothing to review"
                        message="When we aren’t sure about an order or an email, it waits for you here."
                        action={{
                            label: "See orders",
                            variant: "tonal",
                            onPress: () => openRoute("Orders"),
                        }}
                    />
                }
            />
        </ScreenLayout>
    );
};

export default ReviewScreen;
