import { z } from "zod";
import AmountField from "../../Components/forms/AmountField";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useLocalWrite } from "../../Database/hooks";
import { ADDRESS_MASK } from "../../Domain/masking";
import {
    amountSchema,
    formatAmountInput,
    wholeNumberSchema,
} from "../../Domain/schemas";
import { retryMutation } from "../../Sync/rejections";
import { describeMutation, listTypedFields } from "./editedFields";
import RejectionBanner from "./RejectionBanner";

const TEXT_INPUT = {
    Field: TextField,
    schema: z.string().trim(),
    formatValue: String,
};

const INPUTS_BY_KIND = {
    text: TEXT_INPUT,
    address: { ...TEXT_INPUT, fieldProps: { mask: ADDRESS_MASK } },
    quantity: {
        ...TEXT_INPUT,
        schema: wholeNumberSchema,
        fieldProps: { inputMode: "numeric" },
    },
    amount: {
        Field: AmountField,
        schema: amountSchema,
        formatValue: formatAmountInput,
    },
};

/** Corrects the typed values of any rejected mutation, and queues it again. */
const RejectedEditFormScreen = ({ route }) => {
    const mutation = route.params.rejectedMutation;
    const fields = listTypedFields(mutation).map(field => ({
        ...field,
        ...INPUTS_BY_KIND[field.kind],
    }));
    const form = useZodForm(
        z.object(
            Object.fromEntries(
                fields.map(({ name, schema }) => [name, schema]),
            ),
        ),
        Object.fromEntries(
            fields.map(({ name, value, formatValue }) => [
                name,
                formatValue(value),
            ]),
        ),
    );
    const retryEdit = useLocalWrite(retryMutation);

    return (
        <FormScreen
            title={describeMutation(mutation)}
            form={form}
            submitLabel="Save again"
            onSubmit={correctedFields =>
                retryEdit({ id: mutation.id, correctedFields })
            }
        >
            <RejectionBanner mutation={mutation} />
            {fields.map(({ Field, name, label, fieldProps }) => (
                <Field key={name} name={name} label={label} {...fieldProps} />
            ))}
        </FormScreen>
    );
};

export default RejectedEditFormScreen;
