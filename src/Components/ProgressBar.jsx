import { View } from "react-native";
import { createThemedStyles } from "../Config/theme";
import { radii } from "../Config/tokens";

/** `progress` runs from 0 to 1. */
const ProgressBar = ({ label, progress }) => {
    const styles = useStyles();
    const percentage = Math.round(100 * Math.min(progress, 1));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
    );
};

export default ProgressBar;

const useStyles = createThemedStyles(({ colors }) => ({
    track: {
        height: 6,
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceMuted,
    },
    fill: {
        height: 6,
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
}));
