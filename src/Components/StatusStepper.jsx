import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "../Config/theme";
import { spacing } from "../Config/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tile from "./Tile";

const NODE_SIZE = 28;

/** Each of `steps` is { label, icon, detail? }. */
const StatusStepper = ({ steps, currentIndex }) => {
    const styles = useStyles();
    const { colors } = useTheme();

    // The connector that leads to the step at `index`.
    const renderConnector = index => (
        <View
            style={[
                styles.connector,
                index <= currentIndex && styles.reachedConnector,
                (index === 0 || index === steps.length) &&
                    styles.hiddenConnector,
            ]}
        />
    );

    return (
        <View style={styles.stepper}>
            {steps.map(({ label, icon, detail }, index) => {
                const isReached = index <= currentIndex;
                const isCurrent = index === currentIndex;
                const labelColor = isReached ? "text" : "textSecondary";
                return (
                    <View
                        key={label}
                        accessible
                        aria-selected={isCurrent}
                        style={styles.step}
                    >
                        <View style={styles.track}>
                            {renderConnector(index)}
                            <Tile
                                isRound
                                size={NODE_SIZE}
                                backgroundColor={
                                    isReached
                                        ? colors.primary
                                        : colors.surfaceMuted
                                }
                            >
                                <Icon
                                    icon={index < currentIndex ? Check : icon}
                                    color={
                                        isReached
                                            ? "onPrimary"
                                            : "textSecondary"
                                    }
                                    size={15}
                                />
                            </Tile>
                            {renderConnector(index + 1)}
                        </View>
                        <AppText
                            variant="label"
                            color={isCurrent ? "link" : labelColor}
                            align="center"
                        >
                            {label}
                        </AppText>
                        {Boolean(detail) && (
                            <AppText
                                variant="caption"
                                color="textSecondary"
                                align="center"
                            >
                                {detail}
                            </AppText>
                        )}
                    </View>
                );
            })}
        </View>
    );
};

export default StatusStepper;

const useStyles = createThemedStyles(({ colors }) => ({
    stepper: { flexDirection: "row", paddingVertical: spacing.row },
    step: { flex: 1 },
    track: {
        flexDirection: "row",
        alignItems: "center",
        marginBottom: spacing.xs,
    },
    connector: { flex: 1, height: 3, backgroundColor: colors.surfaceMuted },
    reachedConnector: { backgroundColor: colors.primary },
    hiddenConnector: { opacity: 0 },
}));
