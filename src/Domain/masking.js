export const AMOUNT_MASK = "•••";
export const EMAIL_MASK = "•••@•••";
export const ADDRESS_MASK = "••••••••••••";

const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g;
const AMOUNT_PATTERN =
    /(?:[$€£¥]|\b(?:USD|EUR|GBP|CAD|AUD))\s?\d+(?:[.,]\d+)*|\b\d+(?:[.,]\d+)*\s?(?:[$€£¥]|(?:USD|EUR|GBP|CAD|AUD)\b)|\b\d[\d,]*\.\d{2}\b/g;
const STREET_PATTERN =
    /\b\d{1,6} (?:[\w.'-]+ ){1,4}(?:Street|St|Avenue|Ave|Road|Rd|Boulevard|Blvd|Drive|Dr|Lane|Ln|Court|Ct|Place|Pl|Way|Row|Terrace|Ter|Circle|Cir|Parkway|Pkwy|Highway|Hwy|Trail|Trl)\b/gi;

/** Masks the amounts and addresses inside free text, such as an email subject. */
export function maskFreeText(text) {
    return text
        .replace(EMAIL_PATTERN, EMAIL_MASK)
        .replace(AMOUNT_PATTERN, AMOUNT_MASK)
        .replace(STREET_PATTERN, ADDRESS_MASK);
}
