import { useEffect, useState } from "react";
import { formatAmountInput } from "../../Domain/schemas";

/**
 * Fills the field `name` with `suggestAmount(values)`, in cents or null, whenever a field in
 * `sourceNames` changes, unless the user has typed an amount. Returns whether they have.
 */
export function useSuggestedAmount(
    form,
    { name, sourceNames, suggestAmount, isInitiallyTyped },
) {
    const [isTyped, setIsTyped] = useState(isInitiallyTyped);

    useEffect(() => {
        const subscription = form.watch((values, change) => {
            // `type` is undefined for a change made by setValue.
            if (change.name === name && change.type === "change") {
                setIsTyped(values[name].trim() !== "");
            } else if (!isTyped && sourceNames.includes(change.name)) {
                form.setValue(name, formatAmountInput(suggestAmount(values)), {
                    shouldValidate: true,
                });
            }
        });
        return subscription.unsubscribe;
    });

    return isTyped;
}
