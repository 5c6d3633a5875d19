// Reads a box's weight and size as people type them.
import { z } from "zod";

const MAX_MEASUREMENT = 999;
const OUNCES_PER_POUND = 16;
const POUNDS_PER_KILOGRAM = 2.20462;
const CENTIMETERS_PER_INCH = 2.54;

// A comma before three digits could be a thousands separator, so it is not a decimal mark.
const NUMBER = "(\\d+\\.?|\\d*\\.\\d+|\\d*,\\d{1,2})";
const POUNDS = new RegExp(`^${NUMBER}$`);
const POUNDS_AND_OUNCES = new RegExp(
    `^(?:${NUMBER} ?(?:lbs?|pounds?)\\.?)? ?(?:${NUMBER} ?(?:oz|ounces?)\\.?)?$`,
);
const KILOGRAMS = new RegExp(`^${NUMBER} ?kg$`);

function buildBoxPattern(unitPattern) {
    const side = `${NUMBER}(?: ?(?:${unitPattern}))?`;
    return new RegExp(
        `^${[side, side, side].join("(?: ?(?:[x×*]|by) ?|,? )")}$`,
    );
}

const BOX_IN_INCHES = buildBoxPattern('in\\.?|inch(?:es)?|["”″]');
const BOX_IN_CENTIMETERS = buildBoxPattern("cm");

/** Returns the numbers that `pattern` captures, with 0 for an absent one, or undefined. */
function matchNumbers(text, pattern) {
    return text
        .toLowerCase()
        .replace(/\s+/g, " ")
        .trim()
        .match(pattern)
        ?.slice(1)
        .map((digits = "0") => Number(digits.replace(",", ".")));
}

/** Four decimals hold any whole number of ounces exactly. */
function roundMeasurement(value) {
    return Number(value.toFixed(4));
}

/** Returns 0 for unreadable text. */
function parsePounds(text) {
    const [pounds = 0, ounces = 0] =
        matchNumbers(text, POUNDS) ??
        matchNumbers(text, POUNDS_AND_OUNCES) ??
        [];
    const [kilograms = 0] = matchNumbers(text, KILOGRAMS) ?? [];
    return roundMeasurement(
        pounds + ounces / OUNCES_PER_POUND + kilograms * POUNDS_PER_KILOGRAM,
    );
}

/** Returns three sides in inches, or none for unreadable text. */
function parseSides(text) {
    const sides =
        matchNumbers(text, BOX_IN_INCHES) ??
        matchNumbers(text, BOX_IN_CENTIMETERS)?.map(
            side => side / CENTIMETERS_PER_INCH,
        ) ??
        [];
    return sides.map(roundMeasurement);
}

/** Outputs pounds. */
export const weightSchema = z
    .string()
    .transform(parsePounds)
    .refine(pounds => pounds > 0, "Enter a weight, like 3.5.")
    .refine(pounds => pounds <= MAX_MEASUREMENT, "That’s too heavy.");

/** Outputs [length, width, height] in inches. */
export const boxSizeSchema = z
    .string()
    .transform(parseSides)
    .refine(
        sides => sides.length > 0 && sides.every(side => side > 0),
        "Enter three sides, like 12 × 9 × 8.",
    )
    .refine(
        sides => sides.every(side => side <= MAX_MEASUREMENT),
        "That box is too large.",
    );

/** Returns the API's parcel for the typed `weight` and `boxSize`, or null if either is invalid. */
export function parseParcel({ weight, boxSize }) {
    const weightPounds = weightSchema.safeParse(weight).data;
    const sides = boxSizeSchema.safeParse(boxSize).data;
    if (!weightPounds || !sides) {
        return null;
    }
    const [lengthInches, widthInches, heightInches] = sides;
    return { weightPounds, lengthInches, widthInches, heightInches };
}
