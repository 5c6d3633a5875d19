import { monogramColors } from "../Config/colors";
import { getInitials } from "../Domain/text";
import AppText from "./AppText";
import Tile from "./Tile";

const COLORS_BY_RETAILER = new Map([
    ["Target", "red"],
    ["Walmart", "blue"],
    ["Best Buy", "indigo"],
    ["Nike", "orange"],
    ["Pokémon Center", "amber"],
]);

function chooseColor(name) {
    const colorNames = [...COLORS_BY_RETAILER.values()];
    const hash = Array.from(name).reduce(
        (sum, character) => sum + character.codePointAt(0),
        0,
    );
    return COLORS_BY_RETAILER.get(name) ?? colorNames[hash % colorNames.length];
}

/** The initials of a retailer or, with `isRound`, a person. `color` is a key of monogramColors. */
const Monogram = ({ name, color = chooseColor(name), size = 40, isRound }) => (
    <Tile size={size} backgroundColor={monogramColors[color]} isRound={isRound}>
        <AppText
            variant={size > 40 ? "heading" : "body"}
            weight="semiBold"
            color={color === "amber" ? "onAccent" : "onPrimary"}
            allowFontScaling={false}
        >
            {getInitials(name)}
        </AppText>
    </Tile>
);

export default Monogram;
