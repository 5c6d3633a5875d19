import MailOpen from "lucide-react-native/icons/mail-open";
import Users from "lucide-react-native/icons/users";
import { useApiMutation } from "../../Api/hooks";
import { fetchCurrentUser } from "../../Api/session";
import Button from "../../Components/Button";
import EmailAddress from "../../Components/privacy/EmailAddress";
import { showToast } from "../../Components/toasts";
import { useSessionStore } from "../../stores/sessionStore";
import InvitationCard from "./InvitationCard";
import NoAccessLayout from "./NoAccessLayout";
import StartTeamButton from "./StartTeamButton";

const NoTeamScreen = ({ user: { email, invitations } }) => {
    const updateUser = useSessionStore(state => state.updateUser);
    const refresh = useApiMutation(fetchCurrentUser, {
        onSuccess(user) {
            updateUser(user);
            if (user.invitations.length === 0) {
                showToast("No new invites");
            }
        },
    });

    if (invitations.length > 0) {
        return (
            <NoAccessLayout
                icon={MailOpen}
                title="You’re invited"
                message="Join to get started. You can still start a team of your own later."
            >
                {invitations.map(invitation => (
                    <InvitationCard
                        key={invitation.id}
                        invitation={invitation}
                    />
                ))}
                <StartTeamButton isCompact variant="plain" />
            </NoAccessLayout>
        );
    }
    return (
        <NoAccessLayout
            icon={Users}
            title="You’re not on a team"
            message={
                <>
                    Start your own to track your orders, or ask an owner to
                    invite <EmailAddress address={email} />.
                </>
            }
        >
            <StartTeamButton />
            <Button
                variant="tonal"
                label="Check for invites"
                isLoading={refresh.isPending}
                onPress={refresh.mutate}
            />
        </NoAccessLayout>
    );
};

export default NoTeamScreen;
