import { View } from "react-native";
import Logo from "../../Components/artwork/Logo";
import { createThemedStyles } from "../../Config/theme";

/** Continues the native launch screen while the stores and the database open. */
const LaunchScreen = () => {
    const styles = useStyles();
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Opening Flipcrate"
            style={styles.screen}
        >
            <Logo size={128} />
        </View>
    );
};

export default LaunchScreen;

const useStyles = createThemedStyles(({ colors }) => ({
    screen: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.primary,
    },
}));
