// Writes CSV that Excel opens correctly. A cell format turns a non-null value into its text.
import Papa from "papaparse";
import { formatDecimal } from "./money";

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";
const FORMULA_START = /^\s*[=+\-@]/;
// What Excel would read as a number or a date. It admits no quote, so it is safe inside ="…".
const NUMERIC_IDENTIFIER = /^\d[\d ./E-]*$/i;

/** Papa's `escapeFormulae` is not used, because it would also turn negative amounts into text. */
function formatTextCell(text) {
    return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Excel keeps 15 digits of a number and drops its leading zeros, but shows ="…" unchanged. */
function formatIdentifierCell(identifier) {
    return NUMERIC_IDENTIFIER.test(identifier)
        ? `="${identifier}"`
        : formatTextCell(identifier);
}

const CELL_FORMATS = {
    text: formatTextCell,
    identifier: formatIdentifierCell,
    amount: formatDecimal,
    number: String,
    flag: isSet => (isSet ? "Yes" : "No"),
};

/**
 * `columns` maps each field of a row to its [heading, key of CELL_FORMATS].
 * `defaultFields` supplies the fields that a row lacks.
 */
export function createCsvWriter(columns, defaultFields = {}) {
    const columnEntries = Object.entries(columns);
    const chunks = [
        Papa.unparse([Object.values(columns).map(([heading]) => heading)]),
    ];

    function formatCells(row) {
        return columnEntries.map(([name, [, format]]) => {
            const value = row[name] ?? defaultFields[name] ?? null;
            return value === null ? "" : CELL_FORMATS[format](value);
        });
    }

    return {
        addRows(rows) {
            if (rows.length > 0) {
                const lines = Papa.unparse(rows.map(formatCells));
                // Unlike +, join makes a flat copy, so the strings of the cells can be collected.
                chunks.push([LINE_END, lines].join(""));
            }
        },
        getContent: () => BYTE_ORDER_MARK + chunks.join(""),
    };
}
