import { useController } from "react-hook-form";
import ChipRow from "../ChipRow";
import LabeledField from "./LabeledField";

/** One of `options` ({ value, label }) in the value `name` of the enclosing form. */
const ChipField = ({ name, label, hint, options }) => {
    const { field, fieldState } = useController({ name });
    return (
        <LabeledField
            label={label}
            hint={hint}
            errorMessage={fieldState.error?.message}
        >
            <ChipRow
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </LabeledField>
    );
};

export default ChipField;
