import { View } from "react-native";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const MAX_BADGE_COUNT = 99;

/** `color` defaults to that of the app bar. `isActive` draws the amber highlight. */
const IconButton = ({
    icon,
    label,
    color = "onPrimary",
    isActive = false,
    badgeCount = 0,
    ...touchableProps
}) => {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            style={styles.centered}
            {...touchableProps}
        >
            <View
                style={[
                    styles.centered,
                    styles.circle,
                    isActive && styles.activeCircle,
                ]}
            >
                <Icon
                    icon={icon}
                    color={isActive ? "onAccent" : color}
                    size={22}
                />
            </View>
            {badgeCount > 0 && (
                <View style={[styles.centered, styles.badge]}>
                    <AppText
                        variant="micro"
                        weight="semiBold"
                        color="onAccent"
                        maxFontSizeMultiplier={1.2}
                    >
                        {badgeCount > MAX_BADGE_COUNT
                            ? `${MAX_BADGE_COUNT}+`
                            : badgeCount}
                    </AppText>
                </View>
            )}
        </Touchable>
    );
};

export default IconButton;

const useStyles = createThemedStyles(({ colors }) => ({
    centered: { alignItems: "center", justifyContent: "center" },
    circle: { width: 36, height: 36, borderRadius: 18, overflow: "hidden" },
    activeCircle: { backgroundColor: colors.accent },
    badge: {
        position: "absolute",
        top: 3,
        right: 2,
        minWidth: 18,
        height: 18,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
}));
