import { Text } from "react-native";
import { useTheme } from "../Config/theme";
import { fonts, typography } from "../Config/tokens";

/** `variant` is a key of `typography`, `weight` of `fonts`, and `color` of the theme's colors. */
const AppText = ({
    variant = "body",
    weight,
    color = "text",
    align,
    style,
    ...textProps
}) => {
    const { colors } = useTheme();
    return (
        <Text
            maxFontSizeMultiplier={2}
            style={[
                typography[variant],
                { color: colors[color], textAlign: align },
                weight && { fontFamily: fonts[weight] },
                style,
            ]}
            {...textProps}
        />
    );
};

export default AppText;
