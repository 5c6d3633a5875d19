// Amounts are integer cents in the app, and decimal strings in the API.

const MAX_CENTS = 9_999_999_999_99;

const AMOUNT_PATTERNS = [
    /^(\d+)[.,]?()$/, // 30
    /^(\d*)[.,](\d{1,2})$/, // 30.5 and 12,50
    /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,200.00
    /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,00
    /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/, // 1 200,00
];

const CURRENCY_MARK =
    /^(?:[A-Z]{0,2}[$€£¥]|[A-Z]{3})\s*|\s*(?:[$€£¥]|[A-Z]{3})$/gi;

const formattersByCurrency = new Map();

/** "130.63" → 13063 */
export function parseDecimal(decimal) {
    return Math.round(Number(decimal) * 100);
}

/** 13063 → "130.63" */
export function formatDecimal(cents) {
    return (cents / 100).toFixed(2);
}

/**
 * Reads an amount as people type it.
 * @returns {{cents: number} | {error: string}}
 */
export function parseTypedAmount(text) {
    const digits = text.normalize("NFKC").trim().replace(CURRENCY_MARK, "");
    if (/^[-−(]/.test(digits)) {
        return { error: "Enter 0 or more." };
    }
    if (/^\d*\.\d{3,}$/.test(digits)) {
        return { error: "Use at most two decimals, and no dot for thousands." };
    }
    const pattern = AMOUNT_PATTERNS.find(candidate => candidate.test(digits));
    if (!pattern) {
        return { error: "Enter an amount, like 30 or 1,200.50." };
    }
    const [, units, fraction = ""] = digits.match(pattern);
    const cents = Number(units.replace(/\D/g, "") + fraction.padEnd(2, "0"));
    return cents > MAX_CENTS
        ? { error: "That amount is too large." }
        : { cents };
}

/** 107999 → "$1,079.99". With `isSigned`, a gain carries "+". */
export function formatMoney(cents, currency, { isSigned = false } = {}) {
    if (!formattersByCurrency.has(currency)) {
        formattersByCurrency.set(
            currency,
            new Intl.NumberFormat("en-US", { style: "currency", currency }),
        );
    }
    const text = formattersByCurrency
        .get(currency)
        .format(Math.abs(cents) / 100);
    if (cents < 0) {
        return `−${text}`;
    }
    return isSigned && cents > 0 ? `+${text}` : text;
}
