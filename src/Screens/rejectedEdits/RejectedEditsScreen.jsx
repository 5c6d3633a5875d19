import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import EmptyState from "../../Components/EmptyState";
import CardList from "../../Components/layout/CardList";
import ScreenLayout from "../../Components/layout/ScreenLayout";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useLocalMutation, useLocalQuery } from "../../Database/hooks";
import {
    listRejectedMutations,
    removeMutation,
} from "../../Sync/mutationQueue";
import RejectedEditCard from "./RejectedEditCard";

const RejectedEditsScreen = () => {
    const navigation = useNavigation();
    const mutationsQuery = useLocalQuery(
        ["rejectedMutations"],
        listRejectedMutations,
    );
    const discarding = useLocalMutation(removeMutation);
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
            <ConfirmSheet
                isOpen={discardedId !== null}
                title="Discard this edit?"
                message="Its values will be gone from this phone."
                confirmLabel="Discard edit"
                onConfirm={() => discarding.mutate(discardedId)}
                onClose={() => setDiscardedId(null)}
            />
        </ScreenLayout>
    );
};

export default RejectedEditsScreen;
