import { Fragment } from "react";
import { StyleSheet } from "react-native";

import Button from "../../Components/Button";
import Divider from "../../Components/Divider";
import { spacing } from "../../Config/tokens";
import { listUnshippedByBarcode } from "../../Database/shipments";
import { PACKER_ROLES } from "../../Domain/roles";
import { SHIP_STATES } from "../../Domain/shipStates";
import MatchCard from "../scanner/MatchCard";
import ShipmentRow from "./ShipmentRow";
import { useNextStepAction } from "./useNextStepAction";

// An item is scanned before its box is closed, so the only action here is packing.
const MatchedSale = ({ shipment }) => {
    const nextStepAction = useNextStepAction(shipment);

    return (
        <>
            <ShipmentRow
                shipment={shipment}
                status={SHIP_STATES[shipment.shipState]}
            />
            {shipment.shipState === "to_pack" && (
                <Button
                    isCompact
                    variant="tonal"
                    style={styles.button}
                    {...nextStepAction}
                />
            )}
        </>
    );
};

const SoldItemMatch = ({ record: shipments, onScanNext }) => (
    <MatchCard
        title={shipments.length === 1 ? "Sale found" : "Sales found"}
        onScanNext={onScanNext}
    >
        {shipments.map((shipment, index) => (
            <Fragment key={shipment.id}>
                {index > 0 && <Divider />}
                <MatchedSale shipment={shipment} />
            </Fragment>
        ))}
    </MatchCard>
);

export const soldItemMatchKind = {
    roles: PACKER_ROLES,
    async findRecord(database, code) {
        const shipments = await listUnshippedByBarcode(database, code);
        return shipments.length > 0 ? shipments : null;
    },
    Card: SoldItemMatch,
};

const styles = StyleSheet.create({
    button: { marginHorizontal: spacing.row, marginBottom: spacing.row },
});
