import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useApiRequest } from "../../Api/hooks";
import { sendSignInCode } from "../../Api/session";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import EmailField from "../../Components/forms/EmailField";
import { submitForm } from "../../Components/forms/submitForm";
import { useZodForm } from "../../Components/forms/useZodForm";
import HeroLayout from "../../Components/layout/HeroLayout";
import LegalLinks from "../../Components/LegalLinks";
import TextButton from "../../Components/TextButton";
import { spacing } from "../../Config/tokens";
import { emailSchema } from "../../Domain/schemas";
import { useSessionStore } from "../../stores/sessionStore";
import SignInHero from "./SignInHero";
import SocialSignIn from "./SocialSignIn";

const signInSchema = z.object({ email: emailSchema });

function getHeading({ pendingIdentity, lastEmail }) {
    if (pendingIdentity) {
        return {
            title: "Confirm your email once",
            message: `After this code, ${pendingIdentity.providerName} signs you straight in.`,
        };
    }
    return {
        title: lastEmail ? "Sign in again" : "Sign in or create an account",
        message: "We’ll email you a code. No password needed.",
    };
}

const SignInScreen = () => {
    const navigation = useNavigation();
    // The user is still known after their session has expired.
    const lastEmail = useSessionStore(state => state.user?.email);
    const form = useZodForm(signInSchema, { email: lastEmail ?? "" });
    const sendCode = useApiRequest(sendSignInCode);
    const [pendingIdentity, setPendingIdentity] = useState(null);
    const { title, message } = getHeading({ pendingIdentity, lastEmail });

    const askToConfirmEmail = identity => {
        setPendingIdentity(identity);
        form.reset({ email: identity.email });
    };

    const requestCode = () =>
        submitForm(form, async ({ email }) => {
            await sendCode({ email });
            navigation.navigate("CodeEntry", {
                email,
                identityToken: pendingIdentity?.identityToken,
            });
        });

    return (
        <HeroLayout isHeroExpanded hero={<SignInHero />}>
            <View style={styles.heading}>
                <AppText role="heading" variant="title">
                    {title}
                </AppText>
                <AppText color="textSecondary">{message}</AppText>
            </View>
            <FormProvider {...form}>
                <EmailField
                    name="email"
                    label="Email"
                    mask={null}
                    enterKeyHint="send"
                    onSubmitEditing={requestCode}
                />
            </FormProvider>
            <Button
                label="Email me a code"
                isLoading={form.formState.isSubmitting}
                onPress={requestCode}
            />
            {pendingIdentity ? (
                <TextButton
                    label="Sign in another way"
                    onPress={() => setPendingIdentity(null)}
                />
            ) : (
                <SocialSignIn onPendingIdentity={askToConfirmEmail} />
            )}
            <LegalLinks />
        </HeroLayout>
    );
};

export default SignInScreen;

const styles = StyleSheet.create({
    heading: { gap: spacing.xs, marginVertical: spacing.xs },
});
