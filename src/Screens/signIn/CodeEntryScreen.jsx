import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Clock from "lucide-react-native/icons/clock";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApiMutation } from "../../Api/hooks";
import { verifyIdentity } from "../../Api/oauth";
import { verifySignInCode } from "../../Api/session";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import FieldError from "../../Components/forms/FieldError";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import HeroLayout from "../../Components/layout/HeroLayout";
import TextButton from "../../Components/TextButton";
import { spacing } from "../../Config/tokens";
import { getDeviceTimeZone } from "../../Domain/dates";
import { useSessionStore } from "../../stores/sessionStore";
import CodeInput, { CODE_LENGTH } from "./CodeInput";
import ResendButton from "./ResendButton";

/** With the `identityToken` parameter, the code also links a Google or Microsoft account. */
const CodeEntryScreen = ({ route }) => {
    const { email, identityToken } = route.params;
    const navigation = useNavigation();
    const startSession = useSessionStore(state => state.startSession);
    const inputRef = useRef(null);
    const [typedCode, setTypedCode] = useState("");
    const sendVerification = identityToken ? verifyIdentity : verifySignInCode;
    const verification = useApiMutation(sendVerification, {
        onSuccess: startSession,
        isErrorHandled: error => Boolean(error.fields?.code),
    });
    const errorMessage = verification.error?.fields?.code;

    const verifyCode = code =>
        verification.mutate({
            email,
            code,
            identityToken,
            timeZone: getDeviceTimeZone(),
        });

    const clearCode = () => {
        inputRef.current.clear();
        setTypedCode("");
        verification.reset();
    };

    return (
        <HeroLayout
            hero={
                <View style={styles.hero}>
                    <View style={styles.backButton}>
                        <IconButton
                            icon={ArrowLeft}
                            label="Back"
                            onPress={navigation.goBack}
                        />
                    </View>
                    <AppText
                        role="heading"
                        variant="headline"
                        color="onPrimary"
                    >
                        Check your email
                    </AppText>
                    <AppText color="onPrimary">
                        {"Enter the 6-digit code we sent to\n"}
                        <AppText weight="semiBold" color="onPrimary">
                            {email}
                        </AppText>
                    </AppText>
                </View>
            }
        >
            <CodeInput
                ref={inputRef}
                onTextChange={setTypedCode}
                onFilled={verifyCode}
            />
            {errorMessage ? (
                <FieldError message={errorMessage} />
            ) : (
                <View style={styles.hint}>
                    <Icon icon={Clock} size={14} />
                    <AppText variant="caption" color="textSecondary">
                        The code works for 10 minutes
                    </AppText>
                </View>
            )}
            <Button
                label="Continue"
                isDisabled={typedCode.length < CODE_LENGTH}
                isLoading={verification.isPending}
                onPress={() => verifyCode(typedCode)}
                style={styles.continueButton}
            />
            <View style={styles.links}>
                <ResendButton email={email} onResend={clearCode} />
                <TextButton
                    label="Use another email"
                    onPress={navigation.goBack}
                />
            </View>
        </HeroLayout>
    );
};

export default CodeEntryScreen;

const styles = StyleSheet.create({
    hero: { gap: 6 },
    backButton: {
        alignSelf: "flex-start",
        marginLeft: -spacing.md,
        marginTop: -spacing.md,
    },
    hint: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
    },
    continueButton: { marginTop: spacing.lg },
    links: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
    },
});
