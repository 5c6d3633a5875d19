import { z } from "zod";
import DateField from "../../Components/forms/DateField";
import FormScreen from "../../Components/forms/FormScreen";
import SelectField from "../../Components/forms/SelectField";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useServices } from "../../Config/services";
import { useLocalQuery, useLocalWrite } from "../../Database/hooks";
import {
    addOrderPackage,
    createPackage,
    updatePackage,
} from "../../Database/packageEdits";
import { findPackageByNumber } from "../../Database/packages";
import { listPlaces } from "../../Database/places";
import {
    extractTrackingNumber,
    listTrackingCandidates,
    trackingNumberSchema,
} from "../../Domain/barcodes";
import { CARRIER_NAMES } from "../../Domain/carriers";

/**
 * A number that is already tracked is refused, unless `canShareNumber`: an order can join an inbound
 * package, and the server merges a package that had no number into it.
 */
function createPackageSchema({ database, packageId, canShareNumber }) {
    const isNumberAvailable = async number => {
        const duplicate = await findPackageByNumber(
            database,
            listTrackingCandidates(number),
        );
        return (
            !duplicate ||
            duplicate.id === packageId ||
            (canShareNumber && duplicate.direction === "inbound")
        );
    };
    return z.object({
        trackingNumber: trackingNumberSchema.refine(
            isNumberAvailable,
            "You’re already tracking this number.",
        ),
        carrier: z.string(),
        placeId: z.string().nullable(),
        eta: z.string().nullable(),
    });
}

function getInitialValues({ parcel, code = "" }) {
    const {
        trackingNumber = extractTrackingNumber(code),
        carrier = "",
        placeId = null,
        eta = null,
    } = parcel ?? {};
    return { trackingNumber, carrier, placeId, eta };
}

function listCarrierOptions(currentCarrier = "") {
    return Array.from(
        new Set(["", ...CARRIER_NAMES, currentCarrier]),
        name => ({ value: name, label: name || "Detect from the number" }),
    );
}

/** Edits `parcel`, or adds a package: for a scanned `code`, with a `status`, or to `orderId`. */
const PackageFormScreen = ({ navigation, route: { params = {} } }) => {
    const { parcel, orderId, status } = params;
    const { database } = useServices();
    const { data: places = [] } = useLocalQuery(["places"], listPlaces);
    const canShareNumber = Boolean(orderId) || parcel?.trackingNumber === "";
    const form = useZodForm(
        createPackageSchema({
            database,
            packageId: parcel?.id,
            canShareNumber,
        }),
        getInitialValues(params),
    );

    // Only edited values are sent, because the server stops deriving a field that the user has set.
    const savePackage = useLocalWrite(
        (transaction, { trackingNumber, editedValues }) => {
            if (parcel) {
                return updatePackage(transaction, {
                    id: parcel.id,
                    ...editedValues,
                });
            }
            const fields = {
                ...editedValues,
                trackingNumber,
                ...(status && { status }),
            };
            return orderId
                ? addOrderPackage(transaction, { orderId, ...fields })
                : createPackage(transaction, fields);
        },
    );

    const openPackage = packageId =>
        navigation.replace("PackageDetail", { packageId });

    return (
        <FormScreen
            title={parcel ? "Edit package" : "Add a package"}
            form={form}
            submitLabel="Save package"
            onSubmit={({ trackingNumber }, editedValues) =>
                savePackage({ trackingNumber, editedValues })
            }
            onSaved={parcel || orderId || status ? undefined : openPackage}
        >
            <TextField
                name="trackingNumber"
                label="Tracking number"
                placeholder="Type or paste it"
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
            />
            <SelectField
                name="carrier"
                label="Carrier"
                options={listCarrierOptions(parcel?.carrier)}
            />
            {places.length > 0 && parcel?.direction !== "outbound" && (
                <SelectField
                    name="placeId"
                    label="Going to"
                    hint="We alert you when it’s delivered to one of your places."
                    options={[
                        { value: null, label: "No place" },
                        ...places.map(({ id, label }) => ({
                            value: id,
                            label,
                        })),
                    ]}
                />
            )}
            {(status ?? parcel?.status) !== "delivered" && (
                <DateField
                    name="eta"
                    label="Expected day"
                    hint="Optional. A day that you choose replaces the carrier’s ETA."
                />
            )}
        </FormScreen>
    );
};

export default PackageFormScreen;
