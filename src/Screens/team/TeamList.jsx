import { StyleSheet, View } from "react-native";
import Monogram from "../../Components/Monogram";
import OptionCard from "../../Components/OptionCard";
import { useTeam, useUser } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { joinDetails } from "../../Domain/text";
import { findOwnedTeam, useSessionStore } from "../../stores/sessionStore";
import { useAccountRefresh } from "../../Sync/useAccountRefresh";
import InvitationCard from "./InvitationCard";
import { ROLE_NAMES } from "./roleDetails";
import StartTeamButton from "./StartTeamButton";

/** The user's teams, to switch between, and their open invitations. */
const TeamList = () => {
    const user = useUser();
    const currentTeam = useTeam();
    const switchTeam = useSessionStore(state => state.switchTeam);
    useAccountRefresh();

    return (
        <>
            <View role="radiogroup" aria-label="Team" style={styles.teams}>
                {user.memberships.map(({ team, role, isOverSeatLimit }) => (
                    <OptionCard
                        key={team.id}
                        leading={<Monogram name={team.name} />}
                        title={team.name}
                        subtitle={joinDetails(
                            ROLE_NAMES[role],
                            isOverSeatLimit && "No seat",
                        )}
                        isSelected={team.id === currentTeam.id}
                        onPress={() => switchTeam(team.id)}
                    />
                ))}
            </View>
            {user.invitations.map(invitation => (
                <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {!findOwnedTeam(user) && (
                <StartTeamButton isCompact variant="tonal" />
            )}
        </>
    );
};

export default TeamList;

const styles = StyleSheet.create({
    teams: { gap: spacing.sm },
});
