import AppText from "./AppText";
import Amount from "./privacy/Amount";
import { useIsMasked } from "./privacy/useMasking";

/** A signed profit in green or red, or "Needs cost" where `cents` is null. */
const ProfitText = ({ cents, ...textProps }) => {
    const isMasked = useIsMasked();
    if (cents === null) {
        return (
            <AppText
                variant="label"
                weight="semiBold"
                color="warning"
                {...textProps}
            >
                Needs cost
            </AppText>
        );
    }
    const signColor = cents < 0 ? "danger" : "success";
    return (
        <AppText
            weight="semiBold"
            color={isMasked || cents === 0 ? "text" : signColor}
            {...textProps}
        >
            <Amount isSigned cents={cents} />
        </AppText>
    );
};

export default ProfitText;
