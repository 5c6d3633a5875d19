import { StyleSheet } from "react-native";
import AppText from "../../Components/AppText";
import Amount from "../../Components/privacy/Amount";
import { useIsMasked } from "../../Components/privacy/useMasking";

/** The amount at the right of a row. `cents` is null when it is unknown. */
const LineAmount = ({
    cents,
    currency,
    weight = "medium",
    unknownLabel = "Unknown",
    isCanceled = false,
}) => {
    const isMasked = useIsMasked();
    if (cents === null) {
        return <AppText color="textSecondary">{unknownLabel}</AppText>;
    }
    return (
        <AppText
            weight={weight}
            color={isCanceled ? "textSecondary" : "text"}
            style={isCanceled && !isMasked && styles.canceled}
        >
            <Amount cents={cents} currency={currency} />
        </AppText>
    );
};

export default LineAmount;

const styles = StyleSheet.create({
    canceled: { textDecorationLine: "line-through" },
});
