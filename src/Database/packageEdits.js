import {
    extractTrackingNumber,
    listTrackingCandidates,
} from "../Domain/barcodes";
import { getCurrentInstant } from "../Domain/dates";
import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { findPackageByNumber, listOrderPackages } from "./packages";
import { getRow } from "./rows";
import { packagesTable } from "./tables/packages";

/** Predicts the `deliveredAt` that the server derives from a new `status`. */
function predictDelivery({ status }) {
    const deliveredAt = status === "delivered" ? getCurrentInstant() : null;
    return status ? { deliveredAt } : {};
}

/** Returns the new package's ID. */
export function createPackage(transaction, fields) {
    return createRow(transaction, packagesTable, fields, {
        direction: "inbound",
        status: "pending",
        carrier: "",
        orderIds: [],
        orderItemIds: [],
        isStorePickup: false,
        createdAt: getCurrentInstant(),
        events: [],
        ...predictDelivery(fields),
    });
}

/**
 * Gives the number to the order's package that has none. Otherwise links `orderId` to the package
 * that has the number, or to a new one.
 */
export async function addOrderPackage(transaction, { orderId, ...fields }) {
    const orderPackages = await listOrderPackages(transaction, orderId);
    const unnumbered = orderPackages.find(
        ({ trackingNumber, isStorePickup }) =>
            !trackingNumber && !isStorePickup,
    );
    const tracked = await findPackageByNumber(
        transaction,
        listTrackingCandidates(fields.trackingNumber),
    );
    if (unnumbered) {
        await updatePackage(transaction, { ...fields, id: unnumbered.id });
    } else if (tracked) {
        const { id, trackingNumber, orderIds } = tracked;
        await updatePackage(transaction, {
            ...fields,
            id,
            trackingNumber,
            orderIds: [...new Set([...orderIds, orderId])],
        });
    } else {
        await createPackage(transaction, { ...fields, orderIds: [orderId] });
    }
}

export function updatePackage(transaction, { id, ...fields }) {
    return updateRow(
        transaction,
        packagesTable,
        id,
        fields,
        predictDelivery(fields),
    );
}

export function deletePackage(transaction, id) {
    return deleteRow(transaction, packagesTable, id);
}

export async function markPackagesDelivered(transaction, ids) {
    for (const id of ids) {
        await updatePackage(transaction, { id, status: "delivered" });
    }
}

/** Gives each package the status of its last event before the delivery. */
export async function undoPackageDeliveries(transaction, ids) {
    for (const id of ids) {
        const { events } = await getRow(transaction, packagesTable, id);
        const status =
            events.find(({ code }) => code !== "delivered")?.code ?? "pending";
        await updatePackage(transaction, { id, status });
    }
}

export async function togglePackageOrder(transaction, { packageId, orderId }) {
    const { orderIds } = await getRow(transaction, packagesTable, packageId);
    await updateRow(transaction, packagesTable, packageId, {
        orderIds: orderIds.includes(orderId)
            ? orderIds.filter(id => id !== orderId)
            : [...orderIds, orderId],
    });
}

/**
 * Marks delivered the inbound packages among the scanned `codes`. Returns { number, wasMarked } for
 * each package found or, if there is none, for the first code.
 */
export async function receivePackages(transaction, codes) {
    const receipts = [];
    for (const code of codes) {
        const parcel = await findPackageByNumber(
            transaction,
            listTrackingCandidates(code),
        );
        if (parcel) {
            const wasMarked =
                parcel.direction === "inbound" && parcel.status !== "delivered";
            await markPackagesDelivered(
                transaction,
                wasMarked ? [parcel.id] : [],
            );
            receipts.push({ number: parcel.trackingNumber, wasMarked });
        }
    }
    return receipts.length > 0
        ? receipts
        : [{ number: extractTrackingNumber(codes[0]), wasMarked: false }];
}
