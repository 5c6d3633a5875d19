import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MIN_TOUCH_SIZE } from "../Config/tokens";

/** The base of every control: a 44-point target with a role and press feedback. */
const Touchable = ({ onPress, style, ...pressableProps }) => {
    const isMotionReduced = useReducedMotion();
    const pressedStyle = isMotionReduced
        ? styles.faded
        : [styles.faded, styles.scaled];
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && pressedStyle,
            ]}
            {...pressableProps}
        />
    );
};

export default Touchable;

const styles = StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    faded: { opacity: 0.75 },
    scaled: { transform: [{ scale: 0.98 }] },
});
