import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { TextInput, View } from "react-native";
import { createThemedStyles, useTheme } from "../Config/theme";
import { fonts, radii, spacing } from "../Config/tokens";
import Icon from "./Icon";
import IconButton from "./IconButton";

/** The search box under the app bar. `trailing` shows while it is empty. */
const SearchField = ({ label, placeholder, value, onChangeText, trailing }) => {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const isActive = value !== "";
    return (
        <View style={[styles.field, isActive && styles.activeField]}>
            <Icon
                icon={Search}
                color={isActive ? "textSecondary" : "onPrimary"}
            />
            <TextInput
                aria-label={label}
                placeholder={placeholder}
                placeholderTextColor={colors.onPrimary}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                keyboardAppearance={isDark ? "dark" : "light"}
                maxFontSizeMultiplier={1.5}
                style={styles.input}
            />
            {isActive ? (
                <IconButton
                    icon={CircleX}
                    label="Clear text"
                    color="textSecondary"
                    onPress={() => onChangeText("")}
                />
            ) : (
                trailing
            )}
        </View>
    );
};

export default SearchField;

const useStyles = createThemedStyles(({ colors }) => ({
    field: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.row,
        borderRadius: radii.field,
        backgroundColor: colors.headerInset,
    },
    activeField: { backgroundColor: colors.surface },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 44,
        paddingHorizontal: spacing.sm,
        paddingVertical: 0,
        fontFamily: fonts.regular,
        fontSize: 14,
        includeFontPadding: false,
        color: colors.text,
    },
}));
