import Papa from "papaparse";
import { parseDecimal } from "../src/Domain/money";
import { sumBy } from "../src/Domain/sums";

/** Returns one object per record, keyed by heading. */
export function parseCsv(content) {
    return Papa.parse(content, { header: true }).data;
}

/** Returns the cents in the column `heading`. */
export function sumColumn(records, heading) {
    return sumBy(records, record => parseDecimal(record[heading]));
}
