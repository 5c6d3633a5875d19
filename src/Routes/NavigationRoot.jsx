import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useTheme } from "../Config/theme";
import { navigationRef } from "./navigation";

const NavigationRoot = ({ children }) => {
    const { colors, isDark } = useTheme();
    const navigationTheme = {
        ...DefaultTheme,
        dark: isDark,
        colors: {
            ...DefaultTheme.colors,
            background: colors.background,
            card: colors.surface,
        },
    };
    return (
        <NavigationContainer ref={navigationRef} theme={navigationTheme}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
    );
};

export default NavigationRoot;
