import { StyleSheet } from "react-native";
import { spacing } from "../Config/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

const TextButton = ({
    label,
    color = "link",
    weight = "medium",
    style,
    ...touchableProps
}) => (
    <Touchable style={[styles.button, style]} {...touchableProps}>
        <AppText variant="label" weight={weight} color={color}>
            {label}
        </AppText>
    </Touchable>
);

export default TextButton;

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: spacing.xs,
    },
});
