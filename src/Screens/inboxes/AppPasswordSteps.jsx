import ExternalLink from "lucide-react-native/icons/external-link";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import { openLink } from "../../Components/openLink";
import Tile from "../../Components/Tile";
import { useTheme } from "../../Config/theme";
import { spacing } from "../../Config/tokens";

const AppPasswordSteps = ({ preset }) => {
    const { colors } = useTheme();
    return (
        <Card isPadded>
            <AppText role="heading" weight="semiBold">
                Get an app password
            </AppText>
            {preset.steps.map((step, index) => (
                <View key={step} style={styles.step}>
                    <Tile isRound size={24} backgroundColor={colors.infoTint}>
                        <AppText
                            variant="micro"
                            weight="semiBold"
                            color="info"
                            allowFontScaling={false}
                        >
                            {index + 1}
                        </AppText>
                    </Tile>
                    <AppText
                        variant="label"
                        weight="regular"
                        style={styles.stepText}
                    >
                        {step}
                    </AppText>
                </View>
            ))}
            <Button
                isCompact
                role="link"
                variant="tonal"
                icon={ExternalLink}
                label="Open account settings"
                onPress={() => openLink(preset.accountUrl)}
            />
        </Card>
    );
};

export default AppPasswordSteps;

const styles = StyleSheet.create({
    step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    stepText: { flex: 1 },
});
