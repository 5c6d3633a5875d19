/** In the order that a sale passes through them. */
export const SHIP_STEPS = {
    to_pack: { label: "To pack", tone: "warning" },
    packed: { label: "Packed", tone: "pending" },
    shipped: { label: "Shipped", tone: "info" },
};

export const SHIP_STATES = {
    ...SHIP_STEPS,
    // The server sets it on a sale that is refunded in full before it ships.
    refunded: { label: "Refunded", tone: "neutral" },
};

export function isAwaitingShipment({ shipState }) {
    return shipState === "to_pack" || shipState === "packed";
}
