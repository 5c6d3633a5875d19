import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import AppBar from "./AppBar";
import QueryState from "./QueryState";
import SyncBanner from "./SyncBanner";
import TopLevelActions from "./TopLevelActions";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

/**
 * The frame of every signed-in screen: app bar and `header` in blue, `children` on the rounded
 * sheet, and a pinned `footer`. `isTopLevel` gives the menu button and the standard actions.
 * Until `query` has data, its loading or error state replaces `children` and `footer`.
 */
const ScreenLayout = ({
    title,
    isTopLevel = false,
    navigationButton = isTopLevel ? "menu" : "back",
    actions = isTopLevel && <TopLevelActions />,
    header,
    query,
    footer,
    children,
}) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const isKeyboardOpen = useIsKeyboardOpen();
    const bottomInset = isAboveTabBar || isKeyboardOpen ? 0 : insets.bottom;
    const hasData = !query || (query.isSuccess && query.data !== null);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { paddingTop: insets.top }]}
        >
            <AppBar
                title={title}
                navigationButton={navigationButton}
                actions={actions}
            />
            {header && <View style={styles.header}>{header}</View>}
            <View style={styles.sheet}>
                {!isKeyboardOpen && <SyncBanner />}
                <View style={styles.content}>
                    {hasData ? children : <QueryState query={query} />}
                </View>
                {hasData && footer ? (
                    <View
                        style={[
                            styles.footer,
                            {
                                paddingBottom: Math.max(
                                    bottomInset,
                                    spacing.md,
                                ),
                            },
                        ]}
                    >
                        {footer}
                    </View>
                ) : (
                    <View style={{ height: bottomInset }} />
                )}
            </View>
        </KeyboardAvoidingView>
    );
};

export default ScreenLayout;

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.header },
    header: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm,
    },
    sheet: {
        flex: 1,
        marginTop: spacing.sm,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        overflow: "hidden",
        backgroundColor: colors.background,
    },
    content: { flex: 1 },
    footer: {
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.surface,
    },
}));
