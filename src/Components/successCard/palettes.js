import { darkColors, lightColors } from "../../Config/colors";

// A shared image looks the same in light and dark mode.
// `logoTile` backs the logo where its own colors would vanish.
export const PALETTES = [
    {
        name: "Navy",
        background: lightColors.surfaceInverse,
        circle: darkColors.header,
        text: lightColors.onPrimary,
        secondaryText: darkColors.neutral,
        headline: lightColors.accentText,
        badge: lightColors.accent,
        badgeText: lightColors.onAccent,
    },
    {
        name: "Blue",
        background: lightColors.primary,
        circle: lightColors.headerInset,
        text: lightColors.onPrimary,
        secondaryText: lightColors.onPrimary,
        headline: lightColors.onPrimary,
        badge: lightColors.accent,
        badgeText: lightColors.onAccent,
    },
    {
        name: "Amber",
        logoTile: lightColors.primary,
        background: lightColors.accent,
        circle: lightColors.surfaceInverse,
        text: lightColors.onAccent,
        secondaryText: lightColors.onAccent,
        headline: lightColors.surfaceInverse,
        badge: lightColors.surfaceInverse,
        badgeText: lightColors.onPrimary,
    },
    {
        name: "Light",
        logoTile: lightColors.primary,
        background: lightColors.surfaceMuted,
        circle: lightColors.border,
        text: lightColors.text,
        secondaryText: lightColors.textSecondary,
        headline: lightColors.link,
        badge: lightColors.accent,
        badgeText: lightColors.onAccent,
    },
];
