import MapPin from "lucide-react-native/icons/map-pin";
import EmailField from "../../Components/forms/EmailField";
import SelectField from "../../Components/forms/SelectField";
import TextField from "../../Components/forms/TextField";
import Section from "../../Components/Section";
import { useLocalQuery } from "../../Database/hooks";
import { listPlaces } from "../../Database/places";
import { ADDRESS_MASK } from "../../Domain/masking";

const DeliveryFields = () => {
    const { data: places = [] } = useLocalQuery(["places"], listPlaces);
    const placeOptions = [
        ...places.map(place => ({ value: place.id, label: place.label })),
        { value: null, label: "None of my places" },
    ];
    return (
        <Section title="Delivery and account">
            <TextField
                name="shipToText"
                label="Shipping address"
                mask={ADDRESS_MASK}
                autoComplete="street-address"
                autoCapitalize="words"
                nextName="accountEmail"
            />
            {places.length > 0 && (
                <SelectField
                    name="shipToPlaceId"
                    label="Place"
                    icon={MapPin}
                    options={placeOptions}
                />
            )}
            <EmailField
                name="accountEmail"
                label="Account"
                hint="The email address that placed the order."
            />
        </Section>
    );
};

export default DeliveryFields;
