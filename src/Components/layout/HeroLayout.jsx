import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, useTheme } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import { useFocusedInputScroll } from "./useFocusedInputScroll";

/**
 * The frame of screens that need no open team: a blue `hero` that scrolls with the sheet below it.
 * Spare height goes to the sheet, or with `isHeroExpanded` to the hero.
 */
const HeroLayout = ({
    hero,
    isHeroExpanded = false,
    sheetColor = "surface",
    children,
}) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const scrollProps = useFocusedInputScroll();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { paddingTop: insets.top }]}
        >
            <ScrollView
                {...scrollProps}
                bounces={false}
                contentContainerStyle={styles.expanded}
            >
                <View style={[styles.hero, isHeroExpanded && styles.expanded]}>
                    {hero}
                </View>
                <View
                    style={[
                        styles.sheet,
                        !isHeroExpanded && styles.expanded,
                        {
                            backgroundColor: colors[sheetColor],
                            paddingBottom: insets.bottom + spacing.xl,
                        },
                    ]}
                >
                    {children}
                </View>
            </ScrollView>
        </KeyboardAvoidingView>
    );
};

export default HeroLayout;

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.header },
    expanded: { flexGrow: 1 },
    hero: {
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.lg,
        paddingBottom: spacing.xxl,
    },
    sheet: {
        gap: spacing.md,
        padding: spacing.xl,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
}));
