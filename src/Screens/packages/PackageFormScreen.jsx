import DateField from "../../Components/forms/DateField";
import FormScreen from "../../Components/forms/FormScreen";
import SelectField from "../../Components/forms/SelectField";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useServices } from "../../Config/services";
import { useCalendar } from "../../Config/team";
import { useLocalQuery, useLocalWrite } from "../../Database/hooks";
import { listUnnumberedPackages } from "../../Database/packages";
import { listPlaces } from "../../Database/places";
import { CARRIER_NAMES } from "../../Domain/carriers";
import { describeArrival, getPackageTitle } from "../../Domain/packages";
import { joinDetails } from "../../Domain/text";
import {
    createPackageSchema,
    getInitialValues,
    savePackageForm,
} from "./packageForm";

function listCarrierOptions(currentCarrier = "") {
    return Array.from(
        new Set(["", ...CARRIER_NAMES, currentCarrier]),
        name => ({ value: name, label: name || "Detect from the number" }),
    );
}

function listPackageOptions(parcels, calendar) {
    return [
        { value: null, label: "A new package" },
        ...parcels.map(parcel => ({
            value: parcel.id,
            label: getPackageTitle(parcel),
            detail: joinDetails(
                parcel.retailer,
                describeArrival(parcel, calendar).headline,
            ),
        })),
    ];
}

const PackageFormScreen = ({ navigation, route: { params = {} } }) => {
    const { parcel, orderId, status } = params;
    const { database } = useServices();
    const calendar = useCalendar();
    const { data: places = [] } = useLocalQuery(["places"], listPlaces);
    const { data: unnumberedPackages = [] } = useLocalQuery(
        ["unnumberedPackages"],
        listUnnumberedPackages,
    );
    const form = useZodForm(
        createPackageSchema(database, params),
        getInitialValues(params),
    );
    const savePackage = useLocalWrite(savePackageForm);

    const openPackage = packageId =>
        navigation.replace("PackageDetail", { packageId });

    return (
        <FormScreen
            title={parcel ? "Edit package" : "Add a package"}
            form={form}
            submitLabel="Save package"
            onSubmit={(values, editedValues) =>
                savePackage({ params, values, editedValues })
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
            {!parcel && !orderId && unnumberedPackages.length > 0 && (
                <SelectField
                    name="unnumberedId"
                    label="Belongs to"
                    hint="Some stores send no number. If this is one of their boxes, choose it."
                    options={listPackageOptions(unnumberedPackages, calendar)}
                />
            )}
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
