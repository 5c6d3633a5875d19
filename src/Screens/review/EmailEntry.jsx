import MailQuestionMark from "lucide-react-native/icons/mail-question-mark";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Button from "../../Components/Button";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import EmailAddress from "../../Components/privacy/EmailAddress";
import FreeText from "../../Components/privacy/FreeText";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { showToast } from "../../Components/toasts";
import { useCalendar } from "../../Config/team";
import { useLocalMutation } from "../../Database/hooks";
import { acceptEmail, dismissEmail } from "../../Database/review";
import { formatInstantDay } from "../../Domain/dateLabels";
import { openRoute } from "../../Routes/navigation";
import EntryBody from "./EntryBody";

/** An email with a Dismiss button beside its main `action` (Button props), if it has one. */
export const EmailEntry = ({ email, icon, tone, explanation, action }) => {
    const calendar = useCalendar();
    const dismissalSheet = useSheet();
    const dismissal = useLocalMutation(dismissEmail);
    return (
        <>
            <ListRow
                isMultiline
                leading={<IconTile icon={icon} tone={tone} />}
                title={<FreeText text={email.subject || "No subject"} />}
                subtitle={
                    <>
                        <EmailAddress address={email.sender} /> ·{" "}
                        {formatInstantDay(email.receivedAt, calendar)}
                    </>
                }
            />
            <EntryBody explanation={explanation}>
                <Button
                    isCompact
                    variant="tonal"
                    label="Dismiss"
                    onPress={dismissalSheet.open}
                />
                {action && <Button isCompact {...action} />}
            </EntryBody>
            <ConfirmSheet
                {...dismissalSheet.props}
                title="Dismiss this email?"
                message="It stays in your mailbox, and we won’t ask about it again."
                confirmLabel="Dismiss email"
                onConfirm={() => dismissal.mutate(email.id)}
            />
        </>
    );
};

export const HeldEmailEntry = ({ entry: email }) => {
    const acceptance = useLocalMutation(acceptEmail, {
        onSuccess: () =>
            showToast("Accepted. Your orders update with the next sync."),
    });
    return (
        <EmailEntry
            email={email}
            icon={ShieldAlert}
            tone="warning"
            explanation={`We couldn’t confirm that ${email.retailer || "its sender"} really sent this. It changes nothing until you accept it.`}
            action={{
                label: "Accept",
                onPress: () => acceptance.mutate(email.id),
            }}
        />
    );
};

export const UnreadableEmailEntry = ({ entry: email }) => (
    <EmailEntry
        email={email}
        icon={MailQuestionMark}
        tone="neutral"
        explanation={
            email.readError ||
            "It looks like order mail, but we couldn’t make an order from it."
        }
        action={{
            label: "Start an order",
            onPress: () => openRoute("OrderForm", { sourceEmail: email }),
        }}
    />
);
