import Button from "../../Components/Button";
import Sheet from "../../Components/sheets/Sheet";
import { useUser } from "../../Config/team";
import { useSessionStore } from "../../stores/sessionStore";
import InvitationCard from "./InvitationCard";

/** Shows each invitation once, over the open screen. TeamList keeps the postponed ones. */
const InvitationPrompt = () => {
    const postponedIds = useSessionStore(state => state.postponedInvitationIds);
    const postponeInvitations = useSessionStore(
        state => state.postponeInvitations,
    );
    const invitations = useUser().invitations.filter(
        ({ id }) => !postponedIds.includes(id),
    );
    return (
        <Sheet
            isOpen={invitations.length > 0}
            title="You’re invited"
            message="You can switch teams any time."
            onClose={postponeInvitations}
        >
            {invitations.map(invitation => (
                <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            <Button
                isCompact
                variant="plain"
                label="Decide later"
                onPress={postponeInvitations}
            />
        </Sheet>
    );
};

export default InvitationPrompt;
