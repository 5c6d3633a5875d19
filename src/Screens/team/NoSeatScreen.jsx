import { useMutation } from "@tanstack/react-query";
import Pause from "lucide-react-native/icons/pause";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import SectionHeader from "../../Components/SectionHeader";
import { useServices } from "../../Config/services";
import { useTeam, useUser } from "../../Config/team";
import { formatCount } from "../../Domain/text";
import { useIsOffline, useSyncStore } from "../../stores/syncStore";
import { useSyncTriggers } from "../../Sync/useSyncTriggers";
import NoAccessLayout from "./NoAccessLayout";
import TeamList from "./TeamList";

const NoSeatScreen = () => {
    const team = useTeam();
    const hasOtherTeams = useUser().memberships.length > 1;
    const queuedCount = useSyncStore(state => state.queuedCount);
    const isOffline = useIsOffline();
    const { syncEngine } = useServices();
    const sync = useMutation({ mutationFn: syncEngine.synchronize });
    // The first sync that succeeds restores the membership, which closes this screen.
    useSyncTriggers();

    return (
        <NoAccessLayout
            icon={Pause}
            title="Your seat is paused"
            message={`${team.name} has more members than its plan covers. Ask the owner to upgrade or free a seat.`}
        >
            {queuedCount > 0 && (
                <Banner
                    title={`${formatCount(queuedCount, "edit")} waiting`}
                    message="Your work is safe on this phone, and syncs when you’re back in."
                />
            )}
            <Button
                icon={RefreshCw}
                label={isOffline ? "Needs connection" : "Check again"}
                isLoading={sync.isPending}
                onPress={sync.mutate}
            />
            {hasOtherTeams && (
                <>
                    <SectionHeader isMinor title="Your teams" />
                    <TeamList />
                </>
            )}
        </NoAccessLayout>
    );
};

export default NoSeatScreen;
