import { View } from "react-native";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";

const Card = ({ isPadded = false, style, ...viewProps }) => {
    const styles = useStyles();
    return (
        <View
            style={[styles.card, isPadded && styles.padded, style]}
            {...viewProps}
        />
    );
};

export default Card;

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
    card: {
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        boxShadow: cardShadow,
    },
    padded: { padding: spacing.row, gap: spacing.md },
}));
