// What shipping labels encode around a tracking number. The server detects the carrier.
import { z } from "zod";

const SYMBOLOGY_PREFIX = /^\][A-Z]\d/;
// "420" and a 5- or 9-digit ZIP code.
const ROUTING_PREFIX_LENGTHS = [8, 12];
const USPS_NUMBER = /^(\d{20}|9\d{21}|9\d{25}|9\d{29})$/;
const FEDEX_BARCODES = [
    /^\d{22}(\d{12})$/,
    /^\d{16}(\d{12})\d{4}$/,
    /^96\d{5}(\d{15})$/,
];

/** Reduces a scanned, typed or pasted code to its letters and digits. */
export function normalizeCode(text) {
    return text
        .trim()
        .toUpperCase()
        .replace(SYMBOLOGY_PREFIX, "")
        .replace(/[^A-Z0-9]/g, "");
}

function listRoutedNumbers(code) {
    return code.startsWith("420")
        ? ROUTING_PREFIX_LENGTHS.map(length => code.slice(length)).filter(
              number => USPS_NUMBER.test(number),
          )
        : [];
}

function listFedExNumbers(code) {
    return FEDEX_BARCODES.flatMap(pattern => code.match(pattern)?.[1] ?? []);
}

/** Returns every tracking number that the normalized `code` can stand for. */
export function listTrackingCandidates(code) {
    const numbers = [code, ...listRoutedNumbers(code)];
    // Emails can omit the "91" or "92" that starts a 22-digit USPS number.
    const shortNumbers = numbers.flatMap(
        number => number.match(/^9[12](\d{20})$/)?.[1] ?? [],
    );
    return [...numbers, ...shortNumbers, ...listFedExNumbers(code)].filter(
        Boolean,
    );
}

/** Returns the number printed under a barcode, or `code` itself where only a check digit can tell. */
export function extractTrackingNumber(code) {
    const numbers = code.startsWith("420")
        ? listRoutedNumbers(code)
        : listFedExNumbers(code);
    return numbers.length === 1 ? numbers[0] : code;
}

export const codeSchema = z
    .string()
    .refine(
        text => !text.includes("://"),
        "That’s a link. Enter only the number.",
    )
    .transform(normalizeCode)
    .pipe(
        z
            .string()
            .min(1, "Enter the number under the barcode.")
            .max(60, "That’s too long. Enter only the number."),
    );

export const trackingNumberSchema = codeSchema.transform(extractTrackingNumber);

/** Whether `code` is a UPC, EAN or GTIN with a correct check digit. */
export function isProductCode(code) {
    const sum = Array.from(code.padStart(14, "0")).reduce(
        (total, digit, index) =>
            total + Number(digit) * (index % 2 === 0 ? 3 : 1),
        0,
    );
    return /^(\d{8}|\d{12,14})$/.test(code) && sum % 10 === 0;
}

/** Whether `code` is a label's second barcode, which holds only the destination's ZIP code. */
export function isRoutingCode(code) {
    return (
        code.startsWith("420") && ROUTING_PREFIX_LENGTHS.includes(code.length)
    );
}

/** How long a code must be out of view before the camera reads it again. */
export const REREAD_INTERVAL_MS = 2000;

/** Tells a new read from the camera reporting the same code in frame after frame. */
export function createReadHistory() {
    const lastSeenTimesByCode = new Map();

    function recordCodes(codes) {
        codes.forEach(code => lastSeenTimesByCode.set(code, Date.now()));
    }

    /** Returns those of a frame's `codes` that have not stayed in view since they were recorded. */
    function selectNewCodes(codes) {
        const isRecent = code =>
            Date.now() - lastSeenTimesByCode.get(code) < REREAD_INTERVAL_MS;
        recordCodes(codes.filter(isRecent));
        return codes.filter(code => !isRecent(code));
    }

    return { recordCodes, selectNewCodes };
}
