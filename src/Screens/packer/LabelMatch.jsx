import { findShipmentByNumber } from "../../Database/shipments";
import { listTrackingCandidates } from "../../Domain/barcodes";
import { MANAGER_ROLES, PACKER_ROLES } from "../../Domain/roles";
import { SHIP_STATES } from "../../Domain/shipStates";
import { openRoute } from "../../Routes/navigation";
import MatchCard from "../scanner/MatchCard";
import ShipmentRow from "./ShipmentRow";
import { useNextStepAction } from "./useNextStepAction";

const LabelMatch = ({ record: shipment, onOpen, onScanNext }) => (
    <MatchCard
        title="Sale found"
        status={SHIP_STATES[shipment.shipState]}
        action={useNextStepAction(shipment)}
        onScanNext={onScanNext}
    >
        <ShipmentRow shipment={shipment} onPress={onOpen || undefined} />
    </MatchCard>
);

const findShipment = (database, code) =>
    findShipmentByNumber(database, listTrackingCandidates(code));

export const packerLabelMatchKind = {
    roles: PACKER_ROLES,
    findRecord: findShipment,
    Card: LabelMatch,
};

/** Once the sale has shipped, its label matches the package instead. */
export const managerLabelMatchKind = {
    roles: MANAGER_ROLES,
    async findRecord(database, code) {
        const shipment = await findShipment(database, code);
        return shipment?.shipState === "shipped" ? null : shipment;
    },
    openRecord: ({ id }) => openRoute("SaleDetail", { saleId: id }),
    Card: LabelMatch,
};
