import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useFormContext } from "react-hook-form";
import Button from "../../Components/Button";
import FieldRow from "../../Components/forms/FieldRow";
import TextField from "../../Components/forms/TextField";
import { ADDRESS_MASK, AMOUNT_MASK } from "../../Domain/masking";
import { BUYER_FIELD_NAMES } from "../../Domain/saleForm";

// Autofill would offer the seller's own address.
const ADDRESS_PROPS = {
    mask: ADDRESS_MASK,
    autoCapitalize: "words",
    autoComplete: "off",
    autoCorrect: false,
};
const CODE_PROPS = {
    ...ADDRESS_PROPS,
    mask: AMOUNT_MASK,
    autoCapitalize: "characters",
};

const BuyerFields = ({ isRequired = false }) => {
    const { getValues } = useFormContext();
    const [isExpanded, setIsExpanded] = useState(
        () => isRequired || getValues(BUYER_FIELD_NAMES).some(Boolean),
    );

    if (!isExpanded) {
        return (
            <Button
                isCompact
                variant="tonal"
                icon={MapPin}
                label="Add buyer address"
                onPress={() => setIsExpanded(true)}
            />
        );
    }
    return (
        <>
            <TextField
                {...ADDRESS_PROPS}
                name="buyerName"
                label="Buyer name"
                nextName="buyerStreet"
            />
            <TextField
                {...ADDRESS_PROPS}
                name="buyerStreet"
                label="Street"
                nextName="buyerCity"
            />
            <TextField
                {...ADDRESS_PROPS}
                name="buyerCity"
                label="City"
                nextName="buyerState"
            />
            <FieldRow>
                <TextField
                    {...CODE_PROPS}
                    name="buyerState"
                    label="State"
                    nextName="buyerPostalCode"
                />
                <TextField
                    {...CODE_PROPS}
                    name="buyerPostalCode"
                    label="ZIP code"
                />
            </FieldRow>
        </>
    );
};

export default BuyerFields;
