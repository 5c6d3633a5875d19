import { getCurrentInstant } from "../Domain/dates";
import { updateRow } from "../Sync/edits";
import { salesTable } from "./tables/sales";

export function setShipState(transaction, { id, shipState }) {
    const shippedAt = shipState === "shipped" ? getCurrentInstant() : null;
    return updateRow(transaction, salesTable, id, { shipState }, { shippedAt });
}
