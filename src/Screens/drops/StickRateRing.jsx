import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import AppText from "../../Components/AppText";
import { useTheme } from "../../Config/theme";
import { calculateStickRate, formatStickRate } from "../../Domain/drops";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const LARGE_RING = { size: 128, strokeWidth: 11 };
const SMALL_RING = { size: 46, strokeWidth: 4 };
const MIN_GOOD_RATE = 0.5;

const StickRateRing = ({ drop, isLarge = false }) => {
    const { colors } = useTheme();
    const { size, strokeWidth } = isLarge ? LARGE_RING : SMALL_RING;
    const radius = (size - strokeWidth) / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = {
        cx: size / 2,
        cy: size / 2,
        r: radius,
        strokeWidth,
        fill: "none",
    };
    const rate = calculateStickRate(drop);
    const drawnRate = useSharedValue(0);
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - drawnRate.value),
    }));

    useEffect(() => {
        drawnRate.value = withTiming(rate, { duration: 400 });
    }, [drawnRate, rate]);

    return (
        <View
            accessible
            role="img"
            aria-label={`${formatStickRate(drop)} stick rate`}
            style={[styles.ring, { width: size, height: size }]}
        >
            <View style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...circleProps} stroke={colors.surfaceMuted} />
                    <AnimatedCircle
                        {...circleProps}
                        animatedProps={arcProps}
                        stroke={
                            rate < MIN_GOOD_RATE
                                ? colors.dangerFill
                                : colors.successFill
                        }
                        strokeDasharray={circumference}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
            <AppText
                variant={isLarge ? "headline" : "micro"}
                weight="semiBold"
                allowFontScaling={false}
            >
                {formatStickRate(drop)}
            </AppText>
            {isLarge && (
                <AppText
                    variant="caption"
                    color="textSecondary"
                    maxFontSizeMultiplier={1.3}
                >
                    Stick rate
                </AppText>
            )}
        </View>
    );
};

export default StickRateRing;

const styles = StyleSheet.create({
    ring: { alignItems: "center", justifyContent: "center" },
    drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
