// A product is all lots with one normalized title and variant, plus those merged into it.
import { foldText, formatNumber, joinDetails } from "./text";

const VARIANT_LABEL = /\b(?:size|colou?r)\b/gi;
const MAX_SEARCH_WORD_COUNT = 20;
// Whitespace and punctuation, except the + that tells "S24+" from "S24".
const SEPARATORS = /[\s!-*,-/:-@[-`{-~·\u2010-\u2027]+/g;

/** "Pokémon™ TCG: Scarlet & Violet" → "pokemon tcg scarlet and violet" */
function normalizeProductText(text) {
    return foldText(text.replace(/[™®©'’]/g, ""))
        .replace(/&/g, " and ")
        .replace(SEPARATORS, " ")
        .trim();
}

/** The product key of a lot or an order item, before merges. */
export function getTitleKey({ title, variant }) {
    return [title ?? "", (variant ?? "").replace(VARIANT_LABEL, "")]
        .map(normalizeProductText)
        .join("|");
}

/** Returns the words that a title key must contain to match `searchText`. */
export function listSearchWords(searchText) {
    return normalizeProductText(searchText.replace(VARIANT_LABEL, ""))
        .split(" ")
        .slice(0, MAX_SEARCH_WORD_COUNT);
}

/**
 * Maps each merged title key to its product key. `merges` are oldest first; they may form chains
 * and, when two phones merged in opposite directions, cycles.
 */
export function resolveMerges(merges) {
    const targetKeys = new Map();
    const resolveKey = key =>
        targetKeys.has(key) ? resolveKey(targetKeys.get(key)) : key;
    for (const merge of merges) {
        const sourceKey = resolveKey(merge.sourceKey);
        const targetKey = resolveKey(merge.targetKey);
        if (sourceKey !== targetKey) {
            targetKeys.set(sourceKey, targetKey);
        }
    }
    return new Map([...targetKeys.keys()].map(key => [key, resolveKey(key)]));
}

/** Pads a UPC or EAN to 14 digits, because iOS reports a UPC-A with a leading zero. */
export function getBarcodeKey(barcode) {
    const code = barcode.replace(/[\s-]/g, "").toUpperCase();
    return /^\d{8,14}$/.test(code) ? code.padStart(14, "0") : code;
}

/** "10.5" → "Size 10.5", because a bare number reads as a quantity. */
export function formatVariant(variant) {
    return /^\d{1,2}(\.5)?$/.test(variant) ? `Size ${variant}` : variant;
}

/** "Kobe 6 Protro · Size 10" */
export function formatProductName({ title, variant }) {
    return joinDetails(title, formatVariant(variant));
}

/** "2 × Prismatic Evolutions ETB", or only the name for one unit. */
export function formatSoldUnits(sale) {
    const name = formatProductName(sale);
    return sale.quantity > 1
        ? `${formatNumber(sale.quantity)} × ${name}`
        : name;
}
