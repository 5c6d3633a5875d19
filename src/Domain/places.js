import { z } from "zod";
import { createTextSchema } from "./schemas";

// A ZIP code or a Canadian postal code, followed at most by the country.
const TRAILING_POSTAL_CODE =
    /[\s,](?:(\d{5})(?:[- ]?\d{4})?|([a-z]\d[a-z] ?\d[a-z]\d))(?:[\s,]+(?:u\.?s\.?a?|united states(?: of america)?|canada))?[\s,.]*$/i;
const TRAILING_UNIT_WORD = /\b(?:box|apt|suite|ste|unit)\.?$/i;

/** Returns the postal code that ends `addressText`, or "". */
export function findPostalCode(addressText) {
    const match = addressText.match(TRAILING_POSTAL_CODE);
    if (!match || TRAILING_UNIT_WORD.test(addressText.slice(0, match.index))) {
        return "";
    }
    return (match[1] ?? match[2]).toUpperCase();
}

export function joinAddressLines(addressText) {
    return addressText.replace(/[\s,]*\n\s*/g, ", ");
}

export const placeSchema = z.object({
    label: createTextSchema(60, "Name this place, like Home."),
    addressText: createTextSchema(300, "Enter the street, city and state."),
    postalCode: createTextSchema(12, "Enter the ZIP code."),
});
