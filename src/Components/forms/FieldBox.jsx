import { View } from "react-native";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";

/** The bordered box of an input. */
const FieldBox = ({ isFocused = false, isInvalid = false, children }) => {
    const styles = useStyles();
    return (
        <View
            style={[
                styles.box,
                (isFocused || isInvalid) && styles.emphasizedBox,
                isInvalid && styles.invalidBox,
            ]}
        >
            {children}
        </View>
    );
};

export default FieldBox;

const useStyles = createThemedStyles(({ colors }) => ({
    box: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: 52,
        paddingHorizontal: spacing.row,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    emphasizedBox: {
        paddingHorizontal: spacing.row - 1,
        borderWidth: 2,
        borderColor: colors.primary,
    },
    invalidBox: { borderColor: colors.danger },
}));
