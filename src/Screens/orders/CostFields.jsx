import { useWatch } from "react-hook-form";
import FieldRow from "../../Components/forms/FieldRow";
import TextField from "../../Components/forms/TextField";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import Section from "../../Components/Section";
import { calculateTypedTotal, currencySchema } from "../../Domain/orderForm";
import OrderAmountField from "./OrderAmountField";

function useTotalHint(isNewOrder) {
    const formatAmount = useFormatAmount();
    const formValues = useWatch();
    const sum = calculateTypedTotal(formValues);
    if (sum === null) {
        return "What the order cost, before gift cards.";
    }
    const sumText = formatAmount(sum, {
        currency: currencySchema.safeParse(formValues.currency).data,
    });
    return isNewOrder
        ? `Leave it empty to use ${sumText}.`
        : `The lines above add up to ${sumText}.`;
}

const CostFields = ({ isNewOrder }) => {
    const totalHint = useTotalHint(isNewOrder);
    return (
        <Section title="Cost">
            <FieldRow>
                <OrderAmountField name="tax" label="Tax" nextName="shipping" />
                <OrderAmountField
                    name="shipping"
                    label="Shipping"
                    nextName="discount"
                />
            </FieldRow>
            <FieldRow>
                <OrderAmountField
                    name="discount"
                    label="Discount"
                    nextName="giftCard"
                />
                <OrderAmountField
                    name="giftCard"
                    label="Paid by gift card"
                    nextName="total"
                />
            </FieldRow>
            <FieldRow widthRatios={[2, 1]}>
                <OrderAmountField
                    name="total"
                    label="Order total"
                    hint={totalHint}
                />
                <TextField
                    name="currency"
                    label="Currency"
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
            </FieldRow>
        </Section>
    );
};

export default CostFields;
