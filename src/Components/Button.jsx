import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
    primary: { background: "primary", foreground: "onPrimary" },
    tonal: { background: "infoTint", foreground: "info" },
    destructive: { background: "dangerTint", foreground: "danger" },
    highlight: { background: "accent", foreground: "onAccent" },
    plain: { foreground: "link" },
    disabled: { background: "surfaceMuted", foreground: "textSecondary" },
};

const Button = ({
    label,
    icon,
    variant = "primary",
    isCompact = false,
    isDisabled = false,
    isLoading = false,
    style,
    ...touchableProps
}) => {
    const { colors } = useTheme();
    const { background, foreground } =
        VARIANTS[isDisabled ? "disabled" : variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            style={[
                styles.button,
                !isCompact && styles.regular,
                { backgroundColor: colors[background] },
                style,
            ]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator color={colors[foreground]} />}
            {!isLoading && icon && (
                <Icon
                    icon={icon}
                    color={foreground}
                    size={isCompact ? 18 : 20}
                />
            )}
            <AppText
                variant={isCompact ? "body" : "heading"}
                weight="semiBold"
                color={foreground}
                align="center"
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

export default Button;

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    regular: { minHeight: 52 },
    label: { flexShrink: 1 },
});
