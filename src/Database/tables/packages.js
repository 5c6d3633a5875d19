import { boolean, json, scalar } from "../columnTypes";

/** The `sortKey` of an open package without an ETA, which sorts after every day. */
export const UNKNOWN_ETA_KEY = "unknown";

function getPhase({ status }) {
    return status === "delivered" || status === "exception" ? status : "open";
}

function getLastActivityAt(row) {
    return row.deliveredAt ?? row.lastEventAt ?? row.createdAt;
}

function getSortKey(row) {
    return getPhase(row) === "open"
        ? (row.eta ?? UNKNOWN_ETA_KEY)
        : getLastActivityAt(row);
}

export const packagesTable = {
    name: "packages",
    noun: "package",
    columns: {
        direction: scalar,
        status: scalar,
        orderIds: json,
        orderItemIds: json,
        saleId: scalar,
        carrier: scalar,
        trackingNumber: scalar,
        eta: scalar,
        placeId: scalar,
        destinationText: scalar,
        isStorePickup: boolean,
        createdAt: scalar,
        lastEventAt: scalar,
        deliveredAt: scalar,
        lastPolledAt: scalar,
        isTrackingUnreachable: boolean,
        events: json,
    },
    derivedColumns: {
        phase: getPhase,
        sortKey: getSortKey,
        lastActivityAt: getLastActivityAt,
    },
};
