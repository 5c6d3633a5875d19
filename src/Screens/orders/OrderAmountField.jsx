import { useWatch } from "react-hook-form";
import AmountField from "../../Components/forms/AmountField";
import { currencySchema } from "../../Domain/orderForm";

/** An AmountField with the symbol of the order form's currency. */
const OrderAmountField = fieldProps => {
    const typedCurrency = useWatch({ name: "currency" });
    return (
        <AmountField
            currency={currencySchema.safeParse(typedCurrency).data}
            {...fieldProps}
        />
    );
};

export default OrderAmountField;
