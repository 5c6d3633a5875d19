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
import { createThemedStyles } from "../../Config/theme";
import { spacing } from "../../Config/tokens";
import { useSessionStore } from "../../stores/sessionStore";
import { ASSIGNABLE_ROLES } from "./roleDetails";

const InvitationCard = ({ invitation }) => {
    const { id, role, teamId, teamName, ownerName, ownerEmail } = invitation;
    const styles = useStyles();
    const updateUser = useSessionStore(state => state.updateUser);
    const switchTeam = useSessionStore(state => state.switchTeam);
    const refusalSheet = useSheet();
    const refusal = useApiMutation(endMembership, { onSuccess: updateUser });
    const acceptance = useApiMutation(acceptInvitation, {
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
                    {`${ownerName} invited you as a ${role}. You’ll get ${ASSIGNABLE_ROLES[role].description.toLowerCase()}.`}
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
