import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/tokens";
import { useCapabilitiesStore } from "../stores/capabilitiesStore";
import { openLink } from "./openLink";
import TextButton from "./TextButton";

/** Links to the operator's terms and privacy policy, where the server names them. */
const LegalLinks = () => {
    const { termsUrl, privacyUrl } = useCapabilitiesStore();
    if (!termsUrl && !privacyUrl) {
        return null;
    }
    return (
        <View style={styles.links}>
            {termsUrl !== "" && (
                <TextButton
                    role="link"
                    label="Terms"
                    onPress={() => openLink(termsUrl)}
                />
            )}
            {privacyUrl !== "" && (
                <TextButton
                    role="link"
                    label="Privacy"
                    onPress={() => openLink(privacyUrl)}
                />
            )}
        </View>
    );
};

export default LegalLinks;

const styles = StyleSheet.create({
    links: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
});
