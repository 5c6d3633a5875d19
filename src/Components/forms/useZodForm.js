import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/** A form that validates a field when the user leaves it, and on each change after that. */
export function useZodForm(schema, defaultValues) {
    return useForm({
        resolver: zodResolver(schema),
        // react-hook-form clones only plain objects, and would write into a SQLite driver's row.
        defaultValues: JSON.parse(JSON.stringify(defaultValues)),
        mode: "onTouched",
    });
}
