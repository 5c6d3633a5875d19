import { formatMoney } from "./money";

const TARGET_SECTION_COUNT = 4;
const MIN_STEP_CENTS = 100;
const UNIT_SUFFIXES = [
    [1e9, "B"],
    [1e6, "M"],
    [1e3, "k"],
];

/** Returns a round `stepCents`, and how many sections above and below zero hold all `amounts`. */
export function buildAxis(amounts) {
    const maxAmount = Math.max(1, ...amounts);
    const maxLoss = Math.abs(Math.min(0, ...amounts));
    const minStep = Math.max(
        MIN_STEP_CENTS,
        (maxAmount + maxLoss) / TARGET_SECTION_COUNT,
    );
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    const stepCents = [1, 2, 5, 10]
        .map(factor => factor * magnitude)
        .find(step => step >= minStep);
    return {
        stepCents,
        positiveSectionCount: Math.ceil(maxAmount / stepCents),
        negativeSectionCount: Math.ceil(maxLoss / stepCents),
    };
}

/** 150000 → "$1.5k". Hermes has no compact notation on iOS. */
export function formatAxisAmount(cents, currency) {
    const units = Math.abs(cents) / 100;
    const [divisor, suffix] = UNIT_SUFFIXES.find(
        ([threshold]) => units >= threshold,
    ) ?? [1, ""];
    return formatMoney(cents, currency).replace(
        /\d[\d,.]*/,
        `${units / divisor}${suffix}`,
    );
}
