import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";
import AppText from "../../Components/AppText";
import CrateStack from "../../Components/artwork/CrateStack";
import { spacing } from "../../Config/tokens";

// A shorter window needs its height for the plans.
const MIN_WINDOW_HEIGHT = 700;

const PlanHero = () => {
    const { height } = useWindowDimensions();
    return (
        height >= MIN_WINDOW_HEIGHT && (
            <View style={styles.hero}>
                <AppText
                    variant="headline"
                    color="onPrimary"
                    maxFontSizeMultiplier={1.1}
                    style={styles.title}
                >
                    {"Room for\nevery account"}
                </AppText>
                <View aria-hidden>
                    <Svg width={104} height={98} viewBox="0 0 160 150">
                        <CrateStack x={80} y={43} />
                    </Svg>
                </View>
            </View>
        )
    );
};

export default PlanHero;

const styles = StyleSheet.create({
    hero: {
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: spacing.xs,
    },
    title: { flex: 1 },
});
