// A product is all lots with one normalized title and variant, plus those merged into it.
import { foldText, joinDetails } from "./text";

const VARIANT_LABEL = /\b(?:size|colou?r)\b/gi;

/** "Pokémon™ TCG: Scarlet & Violet" → "pokemon tcg scarlet and violet" */
export function normalizeProductText(text) {
    return foldText(text.replace(/[™®©'’]/g, ""))
        .replace(/&/g, " and ")
        .replace(/[\s!-*,-/:-@[-`{-~·\u2010-\u2027]+/g, " ")
        .trim();
}

/** The product key of a lot or an order item, before merges. */
export function getTitleKey({ title, variant }) {
    return [title ?? "", (variant ?? "").replace(VARIANT_LABEL, "")]
        .map(normalizeProductText)
        .join("|");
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

/** "Kobe 6 Protro · Size 10" */
export function formatProductName({ title, variant }) {
    return joinDetails(title, variant);
}
