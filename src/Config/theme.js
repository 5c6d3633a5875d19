import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { usePreferencesStore } from "../stores/preferencesStore";
import { darkColors, lightColors } from "./colors";
import { shadows } from "./tokens";

const lightTheme = {
    isDark: false,
    colors: lightColors,
    cardShadow: shadows.card,
};
const darkTheme = { isDark: true, colors: darkColors, cardShadow: undefined };

export const ThemeContext = createContext(lightTheme);

export function usePreferredTheme() {
    const appearance = usePreferencesStore(state => state.appearance);
    const systemScheme = useColorScheme();
    const scheme = appearance === "system" ? systemScheme : appearance;
    return scheme === "dark" ? darkTheme : lightTheme;
}

export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns a hook that gives the StyleSheet of `defineStyles(theme)` for the current theme. */
export function createThemedStyles(defineStyles) {
    const lightStyles = StyleSheet.create(defineStyles(lightTheme));
    const darkStyles = StyleSheet.create(defineStyles(darkTheme));
    return function useStyles() {
        return useTheme().isDark ? darkStyles : lightStyles;
    };
}
