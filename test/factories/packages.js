import { getCurrentInstant } from "../../src/Domain/dates";

export function buildTrackingEvent(fields) {
    return {
        id: "event-1",
        at: getCurrentInstant(),
        code: "in_transit",
        description: "Left facility",
        location: "Dayton, OH",
        source: "email",
        ...fields,
    };
}

export function buildPackage(fields) {
    return {
        id: "package-1",
        direction: "inbound",
        status: "in_transit",
        orderIds: [],
        orderItemIds: [],
        saleId: null,
        carrier: "UPS",
        trackingNumber: "1Z84F2W90391574821",
        eta: null,
        placeId: null,
        destinationText: "",
        isStorePickup: false,
        createdAt: getCurrentInstant(),
        lastEventAt: null,
        deliveredAt: null,
        lastPolledAt: null,
        isTrackingUnreachable: false,
        events: [],
        ...fields,
    };
}
