import AppText from "../AppText";
import { useFormatAmount } from "./useMasking";

const MAX_DISPLAY_LENGTH = 8;

/** The large amount in a screen's header, with smaller cents. `cents` is undefined while it loads. */
const HeroAmount = ({ cents, isSigned }) => {
    const formatAmount = useFormatAmount();
    const [units, fraction] =
        cents === undefined
            ? ["–"]
            : formatAmount(cents, { isSigned }).split(".");
    return (
        <AppText
            variant={units.length > MAX_DISPLAY_LENGTH ? "headline" : "display"}
            color="onPrimary"
            maxFontSizeMultiplier={1.1}
        >
            {units}
            {fraction && (
                <AppText
                    variant="title"
                    color="onPrimary"
                    maxFontSizeMultiplier={1.1}
                >
                    .{fraction}
                </AppText>
            )}
        </AppText>
    );
};

export default HeroAmount;
