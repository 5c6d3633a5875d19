import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useLocalWrite } from "../../Database/hooks";
import { createPlace, deletePlace, updatePlace } from "../../Database/places";
import { ADDRESS_MASK, AMOUNT_MASK } from "../../Domain/masking";
import {
    findPostalCode,
    joinAddressLines,
    placeSchema,
} from "../../Domain/places";

const PlaceFormScreen = ({ route }) => {
    const { place, addressText = "" } = route.params ?? {};
    const form = useZodForm(
        placeSchema,
        place ?? {
            label: "",
            addressText,
            postalCode: findPostalCode(addressText),
        },
    );
    const addPlace = useLocalWrite(createPlace);
    const editPlace = useLocalWrite(updatePlace);
    const removePlace = useLocalWrite(deletePlace);

    const savePlace = (values, editedValues) =>
        place ? editPlace({ id: place.id, ...editedValues }) : addPlace(values);

    const changeAddress = text => {
        const options = { shouldDirty: true, shouldValidate: true };
        const postalCode = findPostalCode(text);
        form.setValue("addressText", joinAddressLines(text), options);
        if (postalCode) {
            form.setValue("postalCode", postalCode, options);
        }
    };

    return (
        <FormScreen
            title={place ? "Edit place" : "Add a place"}
            form={form}
            submitLabel="Save place"
            onSubmit={savePlace}
            deletion={
                place && {
                    label: "Delete place",
                    title: "Delete this place?",
                    message:
                        "Its orders and packages stay, but deliveries there won’t alert you.",
                    onDelete: () => removePlace(place.id),
                }
            }
        >
            <TextField
                name="label"
                label="Name"
                placeholder="Home, storage unit…"
                nextName="addressText"
            />
            <TextField
                name="addressText"
                label="Address"
                placeholder="Street, city, state"
                mask={ADDRESS_MASK}
                autoCapitalize="words"
                autoComplete="street-address"
                nextName="postalCode"
                onChangeText={changeAddress}
            />
            <TextField
                name="postalCode"
                label="ZIP code"
                hint="Orders and packages to this ZIP code join this place, earlier ones too."
                mask={AMOUNT_MASK}
                autoCapitalize="characters"
                autoComplete="postal-code"
            />
        </FormScreen>
    );
};

export default PlaceFormScreen;
