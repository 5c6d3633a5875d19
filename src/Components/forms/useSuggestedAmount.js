import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { formatAmountInput } from "../../Domain/schemas";

/**
 * Keeps the field `name` at `suggestAmount(values)`, in cents or null, until the user types an
 * amount. Returns whether they have. A field that they clear takes the next suggestion.
 */
export function useSuggestedAmount(
    { control, setValue, watch },
    { name, suggestAmount, isInitiallyTyped },
) {
    const [isTyped, setIsTyped] = useState(isInitiallyTyped);
    const suggestion = formatAmountInput(suggestAmount(useWatch({ control })));
    const lastSuggestionRef = useRef(suggestion);

    useEffect(() => {
        const subscription = watch((values, change) => {
            // `type` is undefined for a change made by setValue.
            if (change.name === name && change.type === "change") {
                setIsTyped(values[name].trim() !== "");
            }
        });
        return subscription.unsubscribe;
    }, [name, watch]);

    useEffect(() => {
        if (!isTyped && suggestion !== lastSuggestionRef.current) {
            setValue(name, suggestion, { shouldValidate: true });
        }
        lastSuggestionRef.current = suggestion;
    }, [isTyped, name, setValue, suggestion]);

    return isTyped;
}
