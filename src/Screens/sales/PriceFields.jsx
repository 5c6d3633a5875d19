import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import AmountField from "../../Components/forms/AmountField";
import FieldError from "../../Components/forms/FieldError";
import FieldRow from "../../Components/forms/FieldRow";
import QuantityField from "../../Components/forms/QuantityField";
import { spacing } from "../../Config/tokens";

/** A sale's quantity and price, with their errors or hint across both. */
const PriceFields = () => {
    const { errors } = useFormState();
    return (
        <View style={styles.fields}>
            <FieldRow>
                <QuantityField
                    name="quantity"
                    label="Quantity"
                    showsError={false}
                    nextName="price"
                />
                <AmountField
                    name="price"
                    label="Sale price, total"
                    placeholder="0.00"
                    showsError={false}
                    nextName="fees"
                />
            </FieldRow>
            {errors.quantity && (
                <FieldError message={errors.quantity.message} />
            )}
            {errors.price && <FieldError message={errors.price.message} />}
            {!errors.quantity && !errors.price && (
                <AppText variant="caption" color="textSecondary">
                    What the buyer paid, with shipping but not sales tax.
                </AppText>
            )}
        </View>
    );
};

export default PriceFields;

const styles = StyleSheet.create({
    fields: { gap: spacing.xs },
});
