/** In the order that a sale passes through them. */
export const SHIP_STATES = {
    to_pack: { label: "To pack", tone: "warning" },
    packed: { label: "Packed", tone: "pending" },
    shipped: { label: "Shipped", tone: "info" },
};
