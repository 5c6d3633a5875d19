import { G, Path } from "react-native-svg";

const PALETTES = {
    blue: {
        left: "#2F8BE8",
        right: "#115CB0",
        top: "#6DB2F7",
        tape: "#BFDEFD",
        label: "#BFDEFD",
    },
    amber: {
        left: "#FFC83D",
        right: "#EBA617",
        top: "#FFDC7A",
        tape: "#FFF3CF",
        label: "#FFF3CF",
    },
    white: {
        left: "#D6E9FD",
        right: "#A9D2FB",
        top: "#FFFFFF",
        tape: "#FFC83D",
        label: "#FFFFFF",
    },
};

const PARTS = [
    { name: "left", strokeWidth: 2, path: "M0 0L-38 -20.9V20.1L0 41Z" },
    { name: "right", strokeWidth: 2, path: "M0 0L38 -20.9V20.1L0 41Z" },
    { name: "top", strokeWidth: 2, path: "M0 0L38 -20.9L0 -41.8L-38 -20.9Z" },
    {
        name: "tape",
        strokeWidth: 1,
        path: "M-15.2 4.8V-8.4L22.8 -29.3L15.2 -33.4L-22.8 -12.5V0.6Z",
    },
    {
        name: "label",
        strokeWidth: 1,
        path: "M17.1 14.4L31.9 6.2V16.1L17.1 24.2Z",
    },
];

/** An SVG group, 76 wide and 83 high, centered on `x` and `y`. */
const Crate = ({ x, y, palette }) => (
    <G transform={`translate(${x} ${y})`} strokeLinejoin="round">
        {PARTS.map(({ name, strokeWidth, path }) => (
            <Path
                key={name}
                d={path}
                fill={PALETTES[palette][name]}
                stroke={PALETTES[palette][name]}
                strokeWidth={strokeWidth}
            />
        ))}
    </G>
);

export default Crate;
