import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import CrateStack from "../../Components/artwork/CrateStack";
import { useTheme } from "../../Config/theme";

const OnboardingIllustration = () => {
    const { colors } = useTheme();
    return (
        <Svg
            aria-hidden
            width="100%"
            height={178}
            viewBox="0 0 358 178"
            fill="none"
        >
            <Ellipse
                cx={232}
                cy={146}
                rx={106}
                ry={28}
                fill={colors.headerInset}
            />
            <Path
                d="M92 58C124 4 170 6 196 28"
                stroke={colors.onPrimary}
                strokeOpacity={0.6}
                strokeWidth={2.5}
                strokeDasharray="1 8"
                strokeLinecap="round"
            />
            <G transform="rotate(-10 70 96)">
                <Rect
                    x={28}
                    y={68}
                    width={84}
                    height={58}
                    rx={10}
                    fill={colors.onPrimary}
                />
                <Path
                    d="M38 80l32 22 32-22"
                    stroke={colors.primary}
                    strokeWidth={3.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle cx={109} cy={70} r={9} fill={colors.accent} />
            </G>
            <CrateStack x={232} y={50} />
        </Svg>
    );
};

export default OnboardingIllustration;
