import { z } from "zod";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { createTextSchema } from "../../Domain/schemas";

/** A screen that edits one name on the server. Other props go to its TextField. */
const NameForm = ({ title, initialName, maxLength, onSave, ...fieldProps }) => {
    const form = useZodForm(
        z.object({ name: createTextSchema(maxLength, "Enter a name.") }),
        { name: initialName },
    );
    return (
        <FormScreen
            title={title}
            form={form}
            submitLabel="Save name"
            needsConnection
            onSubmit={({ name }) => onSave(name)}
        >
            <TextField
                name="name"
                label="Name"
                autoFocus
                autoCapitalize="words"
                {...fieldProps}
            />
        </FormScreen>
    );
};

export default NameForm;
