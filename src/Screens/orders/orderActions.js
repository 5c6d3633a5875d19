// What the user can do to one order or to many. `removesLots` means that unsold units leave inventory.
export const ORDER_ACTIONS = {
    personal: {
        resultLabel: "personal",
        fields: { isPersonal: true },
        message:
            "Packages stay tracked. Items are left out of inventory, drops and taxes.",
        removesLots: true,
    },
    resale: {
        resultLabel: "for resale",
        fields: { isPersonal: false },
        message: "Items count in inventory, drops and taxes again.",
    },
    delivered: {
        resultLabel: "delivered",
        fields: { status: "delivered" },
        message:
            "Packages are marked delivered too, and items move into stock.",
    },
    canceled: {
        resultLabel: "canceled",
        fields: { status: "canceled" },
        message:
            "Incoming items leave your inventory. This doesn’t cancel anything with the retailer.",
        removesLots: true,
        isDestructive: true,
    },
};
