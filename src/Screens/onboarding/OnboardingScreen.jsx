import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Wordmark from "../../Components/artwork/Wordmark";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import IconTile from "../../Components/IconTile";
import HeroLayout from "../../Components/layout/HeroLayout";
import TextButton from "../../Components/TextButton";
import { spacing } from "../../Config/tokens";
import { useLocalQuery } from "../../Database/hooks";
import { listPlaces } from "../../Database/places";
import { useSessionStore } from "../../stores/sessionStore";
import OnboardingIllustration from "./OnboardingIllustration";

const StepCard = ({ icon, tone, title, message, action }) => (
    <Card isPadded>
        <View style={styles.step}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.stepTexts}>
                <AppText variant="heading">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {message}
                </AppText>
            </View>
        </View>
        <Button {...action} />
    </Card>
);

const OnboardingScreen = () => {
    const navigation = useNavigation();
    const finishOnboarding = useSessionStore(state => state.finishOnboarding);
    const hasPlace = useLocalQuery(["places"], listPlaces).data?.length > 0;

    const leaveOnboarding = (...routeNames) => {
        finishOnboarding();
        navigation.reset({
            routes: ["Tabs", ...routeNames].map(name => ({ name })),
        });
    };

    return (
        <HeroLayout
            sheetColor="background"
            hero={
                <View style={styles.hero}>
                    <View style={styles.topRow}>
                        <Wordmark />
                        <TextButton
                            label="Skip"
                            color="onPrimary"
                            onPress={leaveOnboarding}
                        />
                    </View>
                    <OnboardingIllustration />
                    <AppText
                        role="heading"
                        variant="headline"
                        color="onPrimary"
                        align="center"
                        style={styles.title}
                    >
                        Let’s fill your crate
                    </AppText>
                    <AppText color="onPrimary" align="center">
                        {
                            "Two quick steps, and you’ll never\ntype in an order again."
                        }
                    </AppText>
                </View>
            }
        >
            <StepCard
                icon={Mail}
                title="1. Link an inbox"
                message="We find your orders from the last 90 days and keep them up to date."
                action={{
                    label: "Add inbox",
                    onPress: () => leaveOnboarding("AddInbox"),
                }}
            />
            <StepCard
                icon={hasPlace ? Check : MapPin}
                tone={hasPlace ? "success" : "warning"}
                title="2. Tell us where boxes land"
                message="Get an alert the moment a package is delivered to one of your places."
                action={{
                    label: hasPlace ? "Add another place" : "Add a place",
                    variant: "tonal",
                    onPress: () => navigation.navigate("PlaceForm"),
                }}
            />
            <View style={styles.privacyNote}>
                <Icon icon={ShieldCheck} color="success" size={16} />
                <AppText
                    variant="caption"
                    color="textSecondary"
                    style={styles.privacyNoteText}
                >
                    We never send, delete or change your mail
                </AppText>
            </View>
        </HeroLayout>
    );
};

export default OnboardingScreen;

const styles = StyleSheet.create({
    hero: { gap: spacing.xs },
    topRow: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        marginBottom: spacing.md,
    },
    title: { marginTop: spacing.md },
    step: { flexDirection: "row", gap: spacing.md },
    stepTexts: { flex: 1, gap: spacing.xxs },
    privacyNote: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
    },
    privacyNoteText: { flexShrink: 1 },
});
