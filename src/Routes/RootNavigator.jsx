import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import LaunchScreen from "../Screens/system/LaunchScreen";
import InvitationPrompt from "../Screens/team/InvitationPrompt";
import NoSeatScreen from "../Screens/team/NoSeatScreen";
import NoTeamScreen from "../Screens/team/NoTeamScreen";
import { useMembershipNotices } from "../Screens/team/useMembershipNotices";
import { selectMembership, useSessionStore } from "../stores/sessionStore";
import { useSyncStore } from "../stores/syncStore";
import { selectReplicaKey } from "../Sync/replica";
import { useAccountRefresh } from "../Sync/useAccountRefresh";
import NavigationRoot from "./NavigationRoot";
import SignInNavigator from "./SignInNavigator";
import TeamNavigator from "./TeamNavigator";
import TeamProvider from "./TeamProvider";

const RootNavigator = () => {
    const isSignedIn = useSessionStore(state => state.tokens !== null);
    const user = useSessionStore(state => state.user);
    const membership = useSessionStore(selectMembership);
    const replicaKey = useSessionStore(selectReplicaKey);
    const replica = useSyncStore(state => state.replica);
    const replicaError = useSyncStore(state => state.replicaError);
    useAccountRefresh();
    useMembershipNotices();

    if (replicaError) {
        throw replicaError;
    }
    if (!isSignedIn) {
        return (
            <NavigationRoot>
                <SignInNavigator />
            </NavigationRoot>
        );
    }
    if (!membership) {
        return (
            <BottomSheetModalProvider>
                <NoTeamScreen user={user} />
            </BottomSheetModalProvider>
        );
    }
    if (replica?.key !== replicaKey) {
        return <LaunchScreen />;
    }
    return (
        <TeamProvider user={user} membership={membership} replica={replica}>
            <NavigationRoot>
                {membership.isOverSeatLimit ? (
                    <NoSeatScreen />
                ) : (
                    <TeamNavigator />
                )}
                <InvitationPrompt />
            </NavigationRoot>
        </TeamProvider>
    );
};

export default RootNavigator;
