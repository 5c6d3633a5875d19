// The width of a bold Poppins digit, relative to its font size.
const CHARACTER_WIDTH_RATIO = 0.62;

/** Returns the largest size, up to `maxFontSize`, at which `characterCount` digits fit `width`. */
export function fitFontSize({ characterCount, width, maxFontSize }) {
    return Math.min(
        maxFontSize,
        width / (characterCount * CHARACTER_WIDTH_RATIO),
    );
}
