const numberFormatter = new Intl.NumberFormat("en-US");

/** 1240 → "1,240" */
export function formatNumber(number) {
    return numberFormatter.format(number);
}

/** "1 order", "1,240 orders" */
export function formatCount(count, singular, plural = `${singular}s`) {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "102003418827" → "…8827" */
export function abbreviateIdentifier(identifier) {
    return identifier.length > 5 ? `…${identifier.slice(-4)}` : identifier;
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details) {
    return details.filter(Boolean).join(" · ");
}

/** "Best Buy" → "BB" */
export function getInitials(name) {
    const words = name.trim().split(/\s+/).slice(0, 2);
    return words
        .map(word => Array.from(word)[0])
        .join("")
        .toUpperCase();
}

/** Lower-cases `text` and removes its accents. */
export function foldText(text) {
    return text
        .normalize("NFKD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();
}
