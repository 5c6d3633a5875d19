import { StyleSheet, View } from "react-native";
import { useTheme } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

const HEADER_TONES = {
    accent: { background: "accent", foreground: "onAccent" },
    inset: { background: "headerInset", foreground: "accentText" },
};

/** `tone` is a theme tone such as "success", or a key of HEADER_TONES. */
const StatusPill = ({ label, tone, icon }) => {
    const { colors } = useTheme();
    const { background, foreground } = HEADER_TONES[tone] ?? {
        background: `${tone}Tint`,
        foreground: tone,
    };
    return (
        <View style={[styles.pill, { backgroundColor: colors[background] }]}>
            {icon && <Icon icon={icon} color={foreground} size={12} />}
            <AppText
                variant="micro"
                weight="semiBold"
                color={foreground}
                maxFontSizeMultiplier={1.4}
            >
                {label}
            </AppText>
        </View>
    );
};

export default StatusPill;

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        minHeight: 22,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
    },
});
