import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { z } from "zod";
import { useApiRequest } from "../../Api/hooks";
import { linkImapInbox } from "../../Api/inboxes";
import Banner from "../../Components/Banner";
import ChipRow from "../../Components/ChipRow";
import EmailField from "../../Components/forms/EmailField";
import FieldRow from "../../Components/forms/FieldRow";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { showToast } from "../../Components/toasts";
import { findPresetName, IMAP_PORT, IMAP_PRESETS } from "../../Domain/inboxes";
import { createTextSchema } from "../../Domain/schemas";
import AppPasswordField from "./AppPasswordField";
import AppPasswordSteps from "./AppPasswordSteps";
import { findFailedStep } from "./connectionSteps";
import ConnectionTestResult from "./ConnectionTestResult";
import { showLinkedInbox } from "./showLinkedInbox";

const PORT_MESSAGE = `Try ${IMAP_PORT}.`;

const connectionSchema = z.object({
    imapHost: createTextSchema(253, "Enter your mail server’s name."),
    imapPort: z.coerce
        .number(PORT_MESSAGE)
        .int(PORT_MESSAGE)
        .min(1, PORT_MESSAGE)
        .max(65_535, PORT_MESSAGE),
    address: createTextSchema(254, "Enter the inbox’s email address."),
    password: createTextSchema(500, "Paste the app password."),
});

const PRESET_OPTIONS = [
    { value: undefined, label: "Any server" },
    ...Object.keys(IMAP_PRESETS).map(name => ({ value: name, label: name })),
];

// The port's column widens to fit its error message.
const ServerFields = ({ hasPortError }) => (
    <FieldRow widthRatios={[hasPortError ? 1 : 3, 1]}>
        <TextField
            name="imapHost"
            label="Host"
            placeholder="imap.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            nextName="address"
        />
        <TextField
            name="imapPort"
            label="Port"
            inputMode="numeric"
            nextName="address"
        />
    </FieldRow>
);

/** Links a mailbox with an app password. The `inbox` parameter names one to reconnect. */
const ImapFormScreen = ({ route }) => {
    const inbox = route.params?.inbox;
    const navigation = useNavigation();
    const [presetName, setPresetName] = useState(
        route.params?.presetName ?? findPresetName(inbox?.imapHost),
    );
    const preset = IMAP_PRESETS[presetName];
    const form = useZodForm(connectionSchema, {
        imapHost: inbox?.imapHost ?? preset?.host ?? "",
        imapPort: String(inbox?.imapPort ?? IMAP_PORT),
        address: inbox?.address ?? "",
        password: "",
    });
    // With gcTime 0, react-query drops the password when the screen closes.
    const linking = useMutation({
        mutationFn: useApiRequest(linkImapInbox),
        gcTime: 0,
    });
    const failedStep = findFailedStep(linking.error);
    const { errors } = form.formState;
    const testLabel = failedStep ? "Test again" : "Test and link";

    const selectPreset = name => {
        if (name === presetName) {
            return;
        }
        setPresetName(name);
        form.setValue("imapHost", IMAP_PRESETS[name]?.host ?? "");
        form.setValue("imapPort", String(IMAP_PORT));
        form.clearErrors();
        linking.reset();
    };

    const finishReconnecting = () => {
        navigation.goBack();
        showToast("Inbox reconnected");
    };

    return (
        <FormScreen
            allowsRetry
            title={
                inbox ? "Reconnect inbox" : `Add ${presetName ?? "IMAP"} inbox`
            }
            navigationButton="back"
            form={form}
            submitLabel={testLabel}
            submitIcon={failedStep && RefreshCw}
            needsConnection
            onSubmit={values =>
                linking.mutateAsync({
                    ...values,
                    provider: preset?.provider ?? "imap",
                })
            }
            onSaved={inbox ? finishReconnecting : showLinkedInbox}
        >
            {failedStep && (
                <Banner
                    tone="danger"
                    title={failedStep.errorTitle}
                    message={failedStep.errorSummary}
                />
            )}
            {!inbox && (
                <ChipRow
                    options={PRESET_OPTIONS}
                    value={presetName}
                    onChange={selectPreset}
                />
            )}
            {preset && <AppPasswordSteps preset={preset} />}
            {!preset && <ServerFields hasPortError={"imapPort" in errors} />}
            <EmailField
                name="address"
                label={preset ? "Email" : "User"}
                readOnly={Boolean(inbox)}
                nextName="password"
            />
            <AppPasswordField />
            {failedStep && <ConnectionTestResult failedStep={failedStep} />}
        </FormScreen>
    );
};

export default ImapFormScreen;
