import Pause from "lucide-react-native/icons/pause";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useApiMutation } from "../../Api/hooks";
import { fetchCurrentUser } from "../../Api/session";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import { useTeam } from "../../Config/team";
import { formatCount } from "../../Domain/text";
import { useSessionStore } from "../../stores/sessionStore";
import { useSyncStore } from "../../stores/syncStore";
import { useSyncTriggers } from "../../Sync/useSyncTriggers";
import NoAccessLayout from "./NoAccessLayout";

const NoSeatScreen = () => {
    const team = useTeam();
    const queuedCount = useSyncStore(state => state.queuedCount);
    const updateUser = useSessionStore(state => state.updateUser);
    const refresh = useApiMutation(fetchCurrentUser, { onSuccess: updateUser });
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
                label="Check again"
                isLoading={refresh.isPending}
                onPress={refresh.mutate}
            />
        </NoAccessLayout>
    );
};

export default NoSeatScreen;
