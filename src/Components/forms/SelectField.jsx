import { useController } from "react-hook-form";
import OptionSheet from "../sheets/OptionSheet";
import { useSheet } from "../sheets/useSheet";
import PickerField from "./PickerField";

/** One of `options` ({ value, label, detail? }) in the value `name` of the enclosing form. */
const SelectField = ({ name, label, options, ...fieldProps }) => {
    const { field, fieldState } = useController({ name });
    const sheet = useSheet();
    return (
        <>
            <PickerField
                label={label}
                valueText={
                    options.find(({ value }) => value === field.value)?.label ??
                    "Choose"
                }
                errorMessage={fieldState.error?.message}
                onPress={sheet.open}
                {...fieldProps}
            />
            <OptionSheet
                {...sheet.props}
                title={label}
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </>
    );
};

export default SelectField;
