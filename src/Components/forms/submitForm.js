import { showError } from "../toasts";

function isEdited(form, name) {
    return (
        JSON.stringify(form.getValues(name)) !==
        JSON.stringify(form.formState.defaultValues[name])
    );
}

/**
 * Validates `form` and calls `onSubmit(values, editedValues)`. Saving only `editedValues` keeps what
 * others changed while the form was open. A rejection appears at the fields it names, or as a toast.
 */
export function submitForm(form, onSubmit) {
    async function submitValues(values) {
        const editedEntries = Object.entries(values).filter(([name]) =>
            isEdited(form, name),
        );
        try {
            await onSubmit(values, Object.fromEntries(editedEntries));
        } catch (error) {
            const fieldErrors = Object.entries(error.fields ?? {}).filter(
                ([name]) => name in values,
            );
            fieldErrors.forEach(([name, message]) =>
                form.setError(name, { message }),
            );
            if (fieldErrors.length === 0) {
                showError(error, () => submitForm(form, onSubmit));
            }
        }
    }
    return form.handleSubmit(submitValues)();
}
