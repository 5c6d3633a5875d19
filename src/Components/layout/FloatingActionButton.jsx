import Plus from "lucide-react-native/icons/plus";
import Animated, {
    useAnimatedStyle,
    withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../../Config/theme";
import { radii, shadows, spacing } from "../../Config/tokens";
import Icon from "../Icon";
import Touchable from "../Touchable";

const HIDDEN_OFFSET = 140;

const FloatingActionButton = ({ label, isHidden, onPress }) => {
    const styles = useStyles();
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(isHidden ? HIDDEN_OFFSET : 0) }],
    }));
    return (
        <Animated.View style={[styles.anchor, animatedStyle]}>
            <Touchable
                aria-label={label}
                onPress={onPress}
                style={styles.button}
            >
                <Icon icon={Plus} color="onAccent" size={26} />
            </Touchable>
        </Animated.View>
    );
};

export default FloatingActionButton;

const useStyles = createThemedStyles(({ colors }) => ({
    anchor: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
    button: {
        alignItems: "center",
        justifyContent: "center",
        width: 56,
        height: 56,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
        boxShadow: shadows.raised,
    },
}));
