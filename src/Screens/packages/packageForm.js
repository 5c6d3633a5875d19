import { z } from "zod";
import {
    addOrderPackage,
    createPackage,
    updatePackage,
} from "../../Database/packageEdits";
import { findPackageByNumber } from "../../Database/packages";
import {
    extractTrackingNumber,
    listTrackingCandidates,
    trackingNumberSchema,
} from "../../Domain/barcodes";

/**
 * @typedef {object} PackageFormParams
 * @property {object} [parcel] The package to edit. Without it, the form adds one.
 * @property {string} [orderId] The new package's order.
 * @property {string} [code] The scanned barcode.
 * @property {string} [status] The new package's status.
 */

/** @param {PackageFormParams} params */
export function createPackageSchema(database, { parcel, orderId }) {
    const isUnnumbered = parcel?.trackingNumber === "";
    // An order can join a tracked package, and the server merges an unnumbered package into one.
    const canShareNumber = Boolean(orderId) || isUnnumbered;

    const numberSchema = trackingNumberSchema.refine(async number => {
        const duplicate = await findPackageByNumber(
            database,
            listTrackingCandidates(number),
        );
        return (
            !duplicate ||
            duplicate.id === parcel?.id ||
            (canShareNumber && duplicate.direction === "inbound")
        );
    }, "You’re already tracking this number.");

    return z.object({
        trackingNumber: isUnnumbered
            ? z.preprocess(
                  text => text.trim() || undefined,
                  numberSchema.default(""),
              )
            : numberSchema,
        unnumberedId: z.string().nullable(),
        carrier: z.string(),
        placeId: z.string().nullable(),
        eta: z.string().nullable(),
    });
}

export function getInitialValues({ parcel, code = "" }) {
    const {
        trackingNumber = extractTrackingNumber(code),
        carrier = "",
        placeId = null,
        eta = null,
    } = parcel ?? {};
    return { trackingNumber, unnumberedId: null, carrier, placeId, eta };
}

/**
 * Saves only `editedValues`, because the server stops deriving a field that the user has set.
 * Returns the ID of a package added without an order.
 */
export async function savePackageForm(
    transaction,
    { params: { parcel, orderId, status }, values, editedValues },
) {
    const { unnumberedId, ...editedFields } = editedValues;
    if (parcel) {
        return updatePackage(transaction, { ...editedFields, id: parcel.id });
    }
    const fields = {
        ...editedFields,
        trackingNumber: values.trackingNumber,
        ...(status && { status }),
    };
    if (orderId) {
        return addOrderPackage(transaction, { ...fields, orderId });
    }
    if (unnumberedId) {
        await updatePackage(transaction, { ...fields, id: unnumberedId });
        return unnumberedId;
    }
    return createPackage(transaction, fields);
}
