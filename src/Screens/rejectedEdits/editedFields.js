import { amount } from "../../Database/columnTypes";
import { getTable } from "../../Database/tables";
import { getChangedFields } from "../../Sync/rejections";

const ACTION_VERBS = { create: "Add", update: "Edit", delete: "Delete" };

function getFieldKind(table, name, value) {
    if (table.columns[name] === amount) {
        return "amount";
    }
    if (/address|shipTo|street|postalCode/i.test(name)) {
        return "address";
    }
    if (typeof value === "number") {
        return "quantity";
    }
    const isChoice =
        typeof value === "boolean" || /^(status|shipState|kind)$/.test(name);
    return isChoice ? "choice" : "text";
}

/** "shipToText" → "Ship to" */
function formatFieldName(name) {
    const words = name
        .replace(/Text$/, "")
        .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
    return words[0].toUpperCase() + words.slice(1);
}

/** "Add sale" */
export function describeMutation({ action, entity }) {
    return `${ACTION_VERBS[action]} ${getTable(entity).noun}`;
}

/** Returns the values that the user entered in `mutation`, each as { name, label, kind, value }. */
export function listEditedFields(mutation) {
    const table = getTable(mutation.entity);
    return Object.entries(getChangedFields(mutation))
        .filter(
            ([name, value]) =>
                typeof value !== "object" && !/(Id|Key|Index)$/.test(name),
        )
        .map(([name, value]) => ({
            name,
            label: formatFieldName(name),
            kind: getFieldKind(table, name, value),
            value,
        }));
}

/** Returns the edited fields that a text input can correct. */
export function listTypedFields(mutation) {
    return listEditedFields(mutation).filter(({ kind }) => kind !== "choice");
}
