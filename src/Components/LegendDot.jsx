import { useTheme } from "../Config/theme";
import Tile from "./Tile";

/** Marks the legend row of a StackedBar segment that has the theme color `color`. */
const LegendDot = ({ color }) => {
    const { colors } = useTheme();
    return <Tile isRound size={8} backgroundColor={colors[color]} />;
};

export default LegendDot;
