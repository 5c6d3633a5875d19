import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withRepeat,
    withSequence,
    withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import RowGroup from "./RowGroup";

const APPEARANCE_DELAY_MS = 200;
// A fade is not movement, so it also runs with Reduce Motion.
const FADE = { duration: 600, reduceMotion: ReduceMotion.Never };

const SkeletonRow = () => {
    const styles = useStyles();
    return (
        <View style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
                <View style={[styles.block, styles.title]} />
                <View style={[styles.block, styles.subtitle]} />
            </View>
            <View style={[styles.block, styles.pill]} />
        </View>
    );
};

const Skeleton = () => {
    const styles = useStyles();
    const opacity = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

    useEffect(() => {
        const pulse = withRepeat(withTiming(0.5, FADE), -1, true);
        opacity.value = withDelay(
            APPEARANCE_DELAY_MS,
            withSequence(withTiming(1, FADE), pulse),
        );
    }, [opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[styles.cards, animatedStyle]}
        >
            {[0, 1].map(index => (
                <RowGroup key={index}>
                    <SkeletonRow />
                    <SkeletonRow />
                    <SkeletonRow />
                </RowGroup>
            ))}
        </Animated.View>
    );
};

export default Skeleton;

const useStyles = createThemedStyles(({ colors }) => ({
    cards: { gap: spacing.md },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        height: 64,
        paddingHorizontal: spacing.row,
    },
    lines: { flex: 1, gap: spacing.sm },
    block: { borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
    tile: { width: 40, height: 40 },
    title: { width: "80%", height: 12 },
    subtitle: { width: "50%", height: 10 },
    pill: { width: 64, height: 18 },
}));
