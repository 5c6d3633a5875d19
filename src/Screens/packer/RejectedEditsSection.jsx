import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Card from "../../Components/Card";
import SectionHeader from "../../Components/SectionHeader";
import { spacing } from "../../Config/tokens";
import { useLocalQuery } from "../../Database/hooks";
import { getShipment } from "../../Database/shipments";
import { formatSoldUnits } from "../../Domain/products";
import { listRejectedMutations } from "../../Sync/mutationQueue";
import DiscardEditSheet from "../rejectedEdits/DiscardEditSheet";
import RejectedEditCard from "../rejectedEdits/RejectedEditCard";

/** A packer edits only sales, so each mutation is titled by its sale, if that still exists. */
async function listRejectedEdits(database) {
    const mutations = await listRejectedMutations(database);
    return Promise.all(
        mutations.map(async mutation => {
            const shipment = await getShipment(database, mutation.entityId);
            return {
                mutation,
                title: shipment ? formatSoldUnits(shipment) : undefined,
            };
        }),
    );
}

const RejectedEditsSection = () => {
    const edits = useLocalQuery(
        ["rejectedPackerEdits"],
        listRejectedEdits,
    ).data;
    const [discardedId, setDiscardedId] = useState(null);

    return (
        <View style={styles.section}>
            <SectionHeader title="Couldn’t save" />
            <View style={styles.cards}>
                {edits?.map(({ mutation, title }) => (
                    <Card key={mutation.id}>
                        <RejectedEditCard
                            mutation={mutation}
                            title={title}
                            onDiscard={() => setDiscardedId(mutation.id)}
                        />
                    </Card>
                ))}
            </View>
            <DiscardEditSheet
                mutationId={discardedId}
                onClose={() => setDiscardedId(null)}
            />
        </View>
    );
};

export default RejectedEditsSection;

const styles = StyleSheet.create({
    section: { marginTop: -spacing.md },
    cards: { gap: spacing.md },
});
