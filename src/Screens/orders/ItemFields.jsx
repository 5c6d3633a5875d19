import Plus from "lucide-react-native/icons/plus";
import { useFieldArray } from "react-hook-form";
import Button from "../../Components/Button";
import FieldRow from "../../Components/forms/FieldRow";
import QuantityField from "../../Components/forms/QuantityField";
import TextField from "../../Components/forms/TextField";
import Section from "../../Components/Section";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { buildItemValues } from "../../Domain/orderForm";
import OrderAmountField from "./OrderAmountField";

const ItemSection = ({ index, isSaved, onRemove }) => {
    const removalSheet = useSheet();
    const path = `items.${index}`;
    const itemNumber = index + 1;
    return (
        <Section
            title={`Item ${itemNumber}`}
            action={{
                label: "Remove",
                "aria-label": `Remove item ${itemNumber}`,
                onPress: removalSheet.open,
            }}
        >
            <TextField
                name={`${path}.title`}
                label="Item name"
                autoCapitalize="words"
                nextName={`${path}.unitPrice`}
            />
            <FieldRow>
                <QuantityField
                    name={`${path}.quantity`}
                    label="Quantity"
                    nextName={`${path}.unitPrice`}
                />
                <OrderAmountField
                    name={`${path}.unitPrice`}
                    label="Price each"
                    nextName={`${path}.variant`}
                />
            </FieldRow>
            <FieldRow>
                <TextField
                    name={`${path}.variant`}
                    label="Size or color"
                    nextName={`${path}.sku`}
                />
                <TextField
                    name={`${path}.sku`}
                    label="SKU"
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
            </FieldRow>
            {isSaved && (
                <TextField
                    name={`${path}.canceledQuantity`}
                    label="Canceled units"
                    inputMode="numeric"
                    selectTextOnFocus
                />
            )}

            <ConfirmSheet
                {...removalSheet.props}
                title={`Remove item ${itemNumber}?`}
                message={
                    isSaved
                        ? "When you save, it leaves this order. It leaves inventory too, unless you’ve sold some."
                        : "What you entered for it isn’t saved yet."
                }
                confirmLabel="Remove"
                onConfirm={onRemove}
            />
        </Section>
    );
};

const ItemFields = () => {
    const { fields, append, remove } = useFieldArray({ name: "items" });
    return (
        <>
            {fields.map((field, index) => (
                <ItemSection
                    key={field.id}
                    index={index}
                    isSaved={field.itemId !== null}
                    onRemove={() => remove(index)}
                />
            ))}
            <Button
                isCompact
                variant="tonal"
                icon={Plus}
                label="Add an item"
                onPress={() => append(buildItemValues())}
            />
        </>
    );
};

export default ItemFields;
