// A value has three forms: in the API's JSON, in the app, and in its SQLite column.
import { formatDecimal, parseDecimal } from "../Domain/money";

const keepValue = value => value;

/** Text or a number, the same in all three forms. */
export const scalar = {
    fromApi: keepValue,
    toApi: keepValue,
    fromColumn: keepValue,
    toColumn: keepValue,
};

/** A decimal string in the API; integer cents elsewhere. */
export const amount = {
    ...scalar,
    fromApi: parseDecimal,
    toApi: formatDecimal,
};

/** 0 or 1 in its column. */
export const boolean = { ...scalar, fromColumn: Boolean, toColumn: Number };

/** An array or object; JSON text in its column. */
export const json = {
    ...scalar,
    fromColumn: JSON.parse,
    toColumn: JSON.stringify,
};

/** Applies `conversion`, such as "fromApi", to those `fields` that are columns of `table`. */
export function convertFields(table, fields, conversion) {
    const convertedFields = {};
    for (const [name, value] of Object.entries(fields)) {
        const convertValue = (table.columns[name] ?? scalar)[conversion];
        convertedFields[name] = value === null ? null : convertValue(value);
    }
    return convertedFields;
}

/** Converts the boolean and JSON columns of a query's `row`. */
export function decodeRow(table, row) {
    return convertFields(table, row, "fromColumn");
}
