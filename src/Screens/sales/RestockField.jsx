import { useFormContext, useWatch } from "react-hook-form";
import Card from "../../Components/Card";
import QuantityField from "../../Components/forms/QuantityField";
import ToggleRow from "../../Components/ToggleRow";

/** How many of a sale's `unitCount` units a refund puts back in stock. */
const RestockField = ({ unitCount }) => {
    const { setValue } = useFormContext();
    const quantityText = useWatch({ name: "restockQuantity" });
    const isRestocked = quantityText !== null;

    const toggleRestock = isOn =>
        setValue("restockQuantity", isOn ? String(unitCount) : null, {
            shouldDirty: true,
            shouldValidate: true,
        });

    if (unitCount === 0 && !isRestocked) {
        return null;
    }
    return (
        <>
            <Card>
                <ToggleRow
                    title="Put back in stock"
                    subtitle="It came back and you can sell it again."
                    isOn={isRestocked}
                    onChange={toggleRestock}
                />
            </Card>
            {isRestocked && (
                <QuantityField name="restockQuantity" label="Units restocked" />
            )}
        </>
    );
};

export default RestockField;
