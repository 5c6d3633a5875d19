import Svg, { Path } from "react-native-svg";

const SHAPES = [
    { color: "#0D4A94", path: "M512 250L786 401V711L540 846H484L238 711V401Z" },
    {
        color: "#A9D2FB",
        path: "M484 536L238 400.7V456.7L484 592ZM484 663L238 527.7V583.7L484 719ZM484 790L238 654.7V710.7L484 846Z",
    },
    {
        color: "#FFFFFF",
        path: "M540 536L786 400.7V456.7L598 560.1V631.1L720 564V620L598 687.1V814.1L540 846Z",
    },
    { color: "#FFC83D", path: "M524 432L250 351L468 166L742 247Z" },
];

const Logo = ({ size }) => (
    <Svg aria-hidden width={size} height={size} viewBox="152 146 720 720">
        {SHAPES.map(({ color, path }) => (
            <Path
                key={color}
                d={path}
                fill={color}
                stroke={color}
                strokeWidth={28}
                strokeLinejoin="round"
            />
        ))}
    </Svg>
);

export default Logo;
