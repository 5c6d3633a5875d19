import Plus from "lucide-react-native/icons/plus";
import { createOwnTeam } from "../../Api/account";
import { useApiMutation } from "../../Api/hooks";
import Button from "../../Components/Button";
import { getDeviceTimeZone } from "../../Domain/dates";
import { findOwnedTeam, useSessionStore } from "../../stores/sessionStore";

const StartTeamButton = buttonProps => {
    const updateUser = useSessionStore(state => state.updateUser);
    const switchTeam = useSessionStore(state => state.switchTeam);
    const creation = useApiMutation(createOwnTeam, {
        onSuccess(user) {
            updateUser(user);
            switchTeam(findOwnedTeam(user).id, { isOnboarding: true });
        },
    });
    return (
        <Button
            icon={Plus}
            label="Start my own team"
            isLoading={creation.isPending}
            onPress={() => creation.mutate({ timeZone: getDeviceTimeZone() })}
            {...buttonProps}
        />
    );
};

export default StartTeamButton;
