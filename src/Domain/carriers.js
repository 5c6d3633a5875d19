// Each carrier's public tracking page, up to the tracking number.
const TRACKING_URL_PREFIXES = new Map([
    ["UPS", "https://www.ups.com/track?tracknum="],
    ["USPS", "https://tools.usps.com/go/TrackConfirmAction?tLabels="],
    ["FedEx", "https://www.fedex.com/fedextrack/?trknbr="],
    [
        "DHL",
        "https://www.dhl.com/us-en/home/tracking.html?submit=1&tracking-id=",
    ],
    ["Amazon", "https://track.amazon.com/tracking/"],
    ["OnTrac", "https://www.ontrac.com/tracking/?number="],
    ["LaserShip", "https://www.ontrac.com/tracking/?number="],
    [
        "Canada Post",
        "https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=",
    ],
    [
        "Royal Mail",
        "https://www.royalmail.com/track-your-item#/tracking-results/",
    ],
    ["Australia Post", "https://auspost.com.au/mypost/track/details/"],
]);

export const CARRIER_NAMES = [...TRACKING_URL_PREFIXES.keys()];

/** Returns null without a number or a known page. */
export function getTrackingUrl({ carrier, trackingNumber }) {
    const prefix = TRACKING_URL_PREFIXES.get(carrier);
    return prefix && trackingNumber
        ? prefix + encodeURIComponent(trackingNumber)
        : null;
}

/** Spaces `trackingNumber` as labels print it. */
export function formatTrackingNumber(trackingNumber) {
    return /^\d+$/.test(trackingNumber)
        ? trackingNumber.replace(/\d{4}(?=\d)/g, "$& ")
        : trackingNumber.replace(
              /^(1Z)(.{3})(.{3})(.{2})(.{4})(.{4})$/,
              "$1 $2 $3 $4 $5 $6",
          );
}
