import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import EmptyState from "../../Components/EmptyState";
import CardList from "../../Components/layout/CardList";
import ScreenLayout from "../../Components/layout/ScreenLayout";
import { useLocalQuery } from "../../Database/hooks";
import { listRejectedMutations } from "../../Sync/mutationQueue";
import DiscardEditSheet from "./DiscardEditSheet";
import RejectedEditCard from "./RejectedEditCard";

const RejectedEditsScreen = () => {
    const navigation = useNavigation();
    const mutationsQuery = useLocalQuery(
        ["rejectedMutations"],
        listRejectedMutations,
    );
    const [discardedId, setDiscardedId] = useState(null);

    return (
        <ScreenLayout title="Couldn’t save" query={mutationsQuery}>
            <CardList
                hasSeparateCards
                query={mutationsQuery}
                renderRow={mutation => (
                    <RejectedEditCard
                        mutation={mutation}
                        onDiscard={() => setDiscardedId(mutation.id)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon={Check}
                        title="Nothing left to fix"
                        message="An edit that we can’t save waits here with its values."
                        action={{
                            label: "Go back",
                            variant: "tonal",
                            onPress: navigation.goBack,
                        }}
                    />
                }
            />
            <DiscardEditSheet
                mutationId={discardedId}
                onClose={() => setDiscardedId(null)}
            />
        </ScreenLayout>
    );
};

export default RejectedEditsScreen;
