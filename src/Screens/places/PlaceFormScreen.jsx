import { z } from "zod";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useLocalWrite } from "../../Database/hooks";
import { createPlace, deletePlace, updatePlace } from "../../Database/places";
import { ADDRESS_MASK, AMOUNT_MASK } from "../../Domain/masking";
import { createTextSchema } from "../../Domain/schemas";

const placeSchema = z.object({
    label: createTextSchema(60, "Name this place, like Home."),
    addressText: createTextSchema(300, "Enter the street, city and state."),
    postalCode: createTextSchema(12, "Enter the ZIP code."),
});

const EMPTY_PLACE = { label: "", addressText: "", postalCode: "" };

const PlaceFormScreen = ({ route }) => {
    const place = route.params?.place;
    const form = useZodForm(placeSchema, place ?? EMPTY_PLACE);
    const addPlace = useLocalWrite(createPlace);
    const editPlace = useLocalWrite(updatePlace);
    const removePlace = useLocalWrite(deletePlace);

    const savePlace = (values, editedValues) =>
        place ? editPlace({ id: place.id, ...editedValues }) : addPlace(values);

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
            />
            <TextField
                name="postalCode"
                label="ZIP code"
                mask={AMOUNT_MASK}
                autoCapitalize="characters"
                autoComplete="postal-code"
            />
        </FormScreen>
    );
};

export default PlaceFormScreen;
