export const LOCAL_PLATFORM = "Local";
/** The choice that asks for a platform's name. */
export const OTHER_PLATFORM = "Other";

/** Completes "Sold …": "on eBay". */
export function describeVenue(platform) {
    if (platform === LOCAL_PLATFORM) {
        return "locally";
    }
    return platform === OTHER_PLATFORM ? "elsewhere" : `on ${platform}`;
}

/** "418 Alder Row, Columbus, OH 43215" */
export function formatBuyerAddress({
    buyerStreet,
    buyerCity,
    buyerState,
    buyerPostalCode,
}) {
    const region = [buyerState, buyerPostalCode].filter(Boolean).join(" ");
    return [buyerStreet, buyerCity, region].filter(Boolean).join(", ");
}
