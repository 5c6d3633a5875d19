import { View } from "react-native";
import { createThemedStyles } from "../../Config/theme";
import { radii } from "../../Config/tokens";

const CORNERS = [
    { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
    { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
    { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
    { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

const Viewfinder = () => {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.frame}>
            {CORNERS.map((position, index) => (
                <View key={index} style={[styles.corner, position]} />
            ))}
        </View>
    );
};

export default Viewfinder;

const useStyles = createThemedStyles(({ colors }) => ({
    frame: { flexShrink: 1, width: "80%", height: 220 },
    corner: {
        position: "absolute",
        width: 44,
        height: 44,
        borderTopWidth: 4,
        borderLeftWidth: 4,
        borderTopLeftRadius: radii.card,
        borderColor: colors.accent,
    },
}));
