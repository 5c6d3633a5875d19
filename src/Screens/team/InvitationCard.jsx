import { View } from "react-native";
import { acceptInvitation, endMembership } from "../../Api/account";
import { useApiMutation } from "../../Api/hooks";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import Monogram from "../../Components/Monogram";
import EmailAddress from "../../Components/privacy/EmailAddress";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import { showToast } from "../../Components/toasts";
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";
import { useSessionStore } from "../../stores/sessionStore";
import { ASSIGNABLE_ROLES } from "./roleDetails";

const InvitationCard = ({ invitation }) => {
    const { id, role, teamId, teamName, ownerName, ownerEmail } = invitation;
    const styles = useStyles();
    const { removeInvitation, switchTeam, updateUser } = useSessionStore();
    const refusalSheet = useSheet();

    const handleWithdrawal = error => {
        const isWithdrawn = error.code === "not_found";
        if (isWithdrawn) {
            removeInvitation(id);
            showToast("That invite is no longer open", { type: "error" });
        }
        return isWithdrawn;
    };
    const refusal = useApiMutation(endMembership, {
        isErrorHandled: handleWithdrawal,
        onSuccess: updateUser,
    });
    const acceptance = useApiMutation(acceptInvitation, {
        isErrorHandled: handleWithdrawal,
        onSuccess(user) {
            updateUser(user);
            switchTeam(teamId);
        },
    });

    return (
        <Card style={styles.card}>
            <ListRow
                leading={<Monogram name={teamName} />}
                title={teamName}
                subtitle={<EmailAddress address={ownerEmail} />}
            />
            <View style={styles.content}>
                <AppText color="textSecondary">
                    {`${ownerName} invited you as a ${role}. ${ASSIGNABLE_ROLES[role].invitationMessage}`}
                </AppText>
                <View style={styles.buttons}>
                    <Button
                        isCompact
                        variant="tonal"
                        label="Decline"
                        isLoading={refusal.isPending}
                        onPress={refusalSheet.open}
                        style={styles.button}
                    />
                    <Button
                        isCompact
                        label="Join team"
                        isLoading={acceptance.isPending}
                        onPress={() => acceptance.mutate(id)}
                        style={styles.button}
                    />
                </View>
            </View>
            <ConfirmSheet
                {...refusalSheet.props}
                title="Decline this invite?"
                message={`To join later, you’ll need a new invite from ${ownerName}.`}
                confirmLabel="Decline invite"
                onConfirm={() => refusal.mutate(id)}
            />
        </Card>
    );
};

export default InvitationCard;

const useStyles = createThemedStyles(({ colors }) => ({
    card: { borderWidth: 1, borderColor: colors.divider },
    content: { gap: spacing.md, padding: spacing.row, paddingTop: 0 },
    buttons: { flexDirection: "row", gap: spacing.sm },
    button: { flex: 1 },
}));
