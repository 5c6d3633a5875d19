import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import TextButton from "./TextButton";

/** `tone` is a theme tone or "inverse". `action` is { label, onPress }. */
const Banner = ({
    tone = "info",
    icon = CircleAlert,
    title,
    message,
    action,
    style,
}) => {
    const { colors } = useTheme();
    const isInverse = tone === "inverse";
    const backgroundColor =
        colors[isInverse ? "surfaceInverse" : `${tone}Tint`];
    const textColor = isInverse ? "onPrimary" : tone;
    const accentColor = isInverse ? "accentText" : tone;
    return (
        <View
            aria-live="polite"
            style={[styles.banner, { backgroundColor }, style]}
        >
            <Icon icon={icon} color={accentColor} size={20} />
            <View style={styles.texts}>
                {Boolean(title) && (
                    <AppText
                        variant="label"
                        weight="semiBold"
                        color={textColor}
                    >
                        {title}
                    </AppText>
                )}
                {Boolean(message) && (
                    <AppText variant="caption" color={textColor}>
                        {message}
                    </AppText>
                )}
            </View>
            {action && (
                <TextButton color={accentColor} weight="semiBold" {...action} />
            )}
        </View>
    );
};

export default Banner;

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: 56,
        paddingHorizontal: spacing.row,
        borderRadius: radii.field,
    },
    texts: { flex: 1, paddingVertical: 10 },
});
