import { useTheme } from "../Config/theme";
import Icon from "./Icon";
import Tile from "./Tile";

const IconTile = ({ icon, tone = "info", size = 40 }) => {
    const { colors } = useTheme();
    return (
        <Tile size={size} backgroundColor={colors[`${tone}Tint`]}>
            <Icon icon={icon} color={tone} size={size >= 40 ? 22 : 18} />
        </Tile>
    );
};

export default IconTile;
