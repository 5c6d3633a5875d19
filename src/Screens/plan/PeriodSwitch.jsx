import { View } from "react-native";
import AppText from "../../Components/AppText";
import StatusPill from "../../Components/StatusPill";
import Touchable from "../../Components/Touchable";
import { createThemedStyles } from "../../Config/theme";
import { radii } from "../../Config/tokens";
import { PERIOD_NAMES } from "../../Domain/plans";

const PeriodSwitch = ({ value, savingsPercent, onChange }) => {
    const styles = useStyles();
    return (
        <View
            role="radiogroup"
            aria-label="Billing period"
            style={styles.track}
        >
            {Object.entries(PERIOD_NAMES).map(([period, name]) => {
                const isSelected = period === value;
                return (
                    <Touchable
                        key={period}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(period)}
                        style={[
                            styles.segment,
                            isSelected && styles.selectedSegment,
                        ]}
                    >
                        <AppText
                            variant="label"
                            weight={isSelected ? "semiBold" : "medium"}
                            color={isSelected ? "text" : "textSecondary"}
                        >
                            {name}
                        </AppText>
                        {period === "year" && savingsPercent > 0 && (
                            <StatusPill
                                tone="accent"
                                label={`Save ${savingsPercent}%`}
                            />
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
};

export default PeriodSwitch;

const useStyles = createThemedStyles(({ colors }) => ({
    track: {
        flexDirection: "row",
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceMuted,
    },
    segment: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        borderWidth: 3,
        borderColor: colors.surfaceMuted,
        borderRadius: radii.pill,
    },
    selectedSegment: { backgroundColor: colors.surface },
}));
