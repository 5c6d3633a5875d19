// A fee rule is a share of the price, in hundredths of a percent, plus a fixed amount in cents.

export const BASIS_POINTS_PER_UNIT = 10_000;

export const DEFAULT_FEE_RULES = [
    { platform: "eBay", basisPoints: 1360, fixedAmount: 40 },
    { platform: "StockX", basisPoints: 1200, fixedAmount: 0 },
    { platform: "GOAT", basisPoints: 950, fixedAmount: 500 },
    { platform: "Whatnot", basisPoints: 1090, fixedAmount: 30 },
    { platform: "Mercari", basisPoints: 1000, fixedAmount: 0 },
    { platform: "TCGplayer", basisPoints: 1325, fixedAmount: 30 },
];

export function findFeeRule(feeRules, platform) {
    return feeRules.find(rule => rule.platform === platform);
}

export function estimateFees({ basisPoints, fixedAmount }, price) {
    return (
        Math.round((price * basisPoints) / BASIS_POINTS_PER_UNIT) + fixedAmount
    );
}

/** The price whose payout covers `cost`, rounded up to the cent. */
export function calculateBreakEvenPrice({ basisPoints, fixedAmount }, cost) {
    return Math.ceil(
        ((cost + fixedAmount) * BASIS_POINTS_PER_UNIT) /
            (BASIS_POINTS_PER_UNIT - basisPoints),
    );
}

/** The share of `refundable.fees` that refunding `amount` of `refundable.amount` returns. */
export function prorateFees(refundable, amount) {
    return amount >= refundable.amount
        ? refundable.fees
        : Math.round((refundable.fees * amount) / refundable.amount);
}

/** 1360 → "13.6" */
export function formatPercentage(basisPoints) {
    return String(basisPoints / 100);
}

/** "13.6% + $0.40" */
export function formatFeeRule({ basisPoints, fixedAmount }, formatAmount) {
    const percentage = `${formatPercentage(basisPoints)}%`;
    return fixedAmount > 0
        ? `${percentage} + ${formatAmount(fixedAmount)}`
        : percentage;
}
