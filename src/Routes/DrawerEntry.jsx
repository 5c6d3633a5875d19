import AppText from "../Components/AppText";
import Icon from "../Components/Icon";
import Tile from "../Components/Tile";
import Touchable from "../Components/Touchable";
import { createThemedStyles, useTheme } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";

const DrawerEntry = ({ label, icon, tone, badge, isCurrent, onPress }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <Touchable
            aria-selected={isCurrent}
            onPress={onPress}
            style={[styles.entry, isCurrent && styles.currentEntry]}
        >
            <Tile
                size={32}
                backgroundColor={colors[isCurrent ? "primary" : `${tone}Tint`]}
            >
                <Icon icon={icon} color={isCurrent ? "onPrimary" : tone} />
            </Tile>
            <AppText
                weight={isCurrent ? "semiBold" : "medium"}
                color={isCurrent ? "info" : "text"}
                style={styles.label}
            >
                {label}
            </AppText>
            {badge}
        </Touchable>
    );
};

export default DrawerEntry;

const useStyles = createThemedStyles(({ colors }) => ({
    entry: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.field,
    },
    currentEntry: { backgroundColor: colors.infoTint },
    label: { flex: 1 },
}));
