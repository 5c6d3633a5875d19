import { View } from "react-native";
import { completeSignInFlow, startSignInFlow } from "../../Api/oauth";
import { useConsent } from "../../Api/useConsent";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import Divider from "../../Components/Divider";
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";
import { getDeviceTimeZone } from "../../Domain/dates";
import { useCapabilitiesStore } from "../../stores/capabilitiesStore";
import { useSessionStore } from "../../stores/sessionStore";
import { GoogleLogo, MicrosoftLogo } from "./ProviderLogos";

const PROVIDERS = [
    {
        id: "google",
        name: "Google",
        logo: GoogleLogo,
        capability: "hasGoogleClient",
    },
    {
        id: "microsoft",
        name: "Microsoft",
        logo: MicrosoftLogo,
        capability: "hasMicrosoftClient",
    },
];

const ProviderButton = ({ provider, onPendingIdentity }) => {
    const styles = useStyles();
    const startSession = useSessionStore(state => state.startSession);
    const { requestConsent, isPending } = useConsent({
        startFlow: startSignInFlow,
        completeFlow: completeSignInFlow,
        onSuccess: ({ session, pendingIdentity }) =>
            session
                ? startSession(session)
                : onPendingIdentity({
                      ...pendingIdentity,
                      providerName: provider.name,
                  }),
    });
    return (
        <Button
            isCompact
            variant="plain"
            icon={provider.logo}
            label={provider.name}
            aria-label={`Continue with ${provider.name}`}
            isLoading={isPending}
            onPress={() =>
                requestConsent({
                    provider: provider.id,
                    timeZone: getDeviceTimeZone(),
                })
            }
            style={styles.button}
        />
    );
};

/** The buttons of the server's providers. `onPendingIdentity` gets an account that needs a code. */
const SocialSignIn = ({ onPendingIdentity }) => {
    const styles = useStyles();
    const capabilities = useCapabilitiesStore();
    const providers = PROVIDERS.filter(
        ({ capability }) => capabilities[capability],
    );
    if (providers.length === 0) {
        return null;
    }
    return (
        <>
            <View style={styles.separator}>
                <Divider style={styles.line} />
                <AppText variant="caption" color="textSecondary">
                    or continue with
                </AppText>
                <Divider style={styles.line} />
            </View>
            <ButtonRow>
                {providers.map(provider => (
                    <ProviderButton
                        key={provider.id}
                        provider={provider}
                        onPendingIdentity={onPendingIdentity}
                    />
                ))}
            </ButtonRow>
        </>
    );
};

export default SocialSignIn;

const useStyles = createThemedStyles(({ colors }) => ({
    separator: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    line: { flex: 1 },
    button: { borderWidth: 1, borderColor: colors.border },
}));
