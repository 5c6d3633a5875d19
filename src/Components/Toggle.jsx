import { View } from "react-native";
import Animated, {
    useAnimatedStyle,
    withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../Config/theme";
import { radii } from "../Config/tokens";
import Touchable from "./Touchable";

const THUMB_TRAVEL = 20;

const Toggle = ({ label, isOn, onChange }) => {
    const styles = useStyles();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
                    duration: 150,
                }),
            },
        ],
    }));
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            style={styles.target}
        >
            <View style={[styles.track, isOn && styles.activeTrack]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </Touchable>
    );
};

export default Toggle;

const useStyles = createThemedStyles(({ colors }) => ({
    target: { justifyContent: "center" },
    track: {
        width: 50,
        height: 30,
        padding: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.controlInactive,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
        width: 24,
        height: 24,
        borderRadius: radii.pill,
        backgroundColor: colors.onPrimary,
    },
}));
