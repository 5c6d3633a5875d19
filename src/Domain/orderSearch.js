import { parseTypedAmount } from "./money";
import { foldText } from "./text";

const SPACE_OR_PUNCTUATION = /[\s!-/:-@[-`{-~\u200b-\u2027]/g;
// Phone keyboards type curly apostrophes, and text copied from an email can hide zero-width marks.
const IGNORED_CHARACTERS = /['‘’\u00ad\u200b-\u200f\u2060\ufeff]/g;
const ENCLOSING_PUNCTUATION = /^[#."“”(]+|[.,"“”)]+$/g;

/** Returns a key that is equal for "Best Buy" and "bestbuy", or "#012-7135" and "0127135". */
export function getComparisonKey(text) {
    return foldText(text ?? "").replace(SPACE_OR_PUNCTUATION, "");
}

/** Joins `texts` in the form that search compares. */
export function buildSearchText(...texts) {
    return foldText(texts.filter(Boolean).join(" ")).replace(
        IGNORED_CHARACTERS,
        "",
    );
}

/** "$130" covers 130.00 to 130.99, "130.6" 130.60 to 130.69, and "130.63" only itself. */
function getAmountRange(word) {
    const { cents } = parseTypedAmount(word);
    // parseTypedAmount takes three letters for a currency code, but "rtx5080" is no amount.
    if (cents === undefined || /[a-z]{3}/.test(word)) {
        return null;
    }
    const decimalCount = word.match(/[.,](\d{1,2})\D*$/)?.[1].length ?? 0;
    return { min: cents, max: cents + 10 ** (2 - decimalCount) - 1 };
}

/**
 * Splits typed text into the terms that an order must all match.
 * @returns {{text: string, amountRange: {min: number, max: number} | null}[]}
 */
export function parseSearchTerms(searchText) {
    return buildSearchText(searchText)
        .replace(/([$€£¥])\s+(?=\d)/g, "$1")
        .split(/\s+/)
        .map(word => word.replace(ENCLOSING_PUNCTUATION, ""))
        .filter(word => !/^[$€£¥]?$/.test(word))
        .map(word => ({ text: word, amountRange: getAmountRange(word) }));
}
