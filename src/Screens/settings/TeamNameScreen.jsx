import { useApiRequest } from "../../Api/hooks";
import { updateTeam } from "../../Api/team";
import { useTeam } from "../../Config/team";
import NameForm from "./NameForm";

const TeamNameScreen = () => {
    const team = useTeam();
    const requestUpdate = useApiRequest(updateTeam);
    return (
        <NameForm
            title="Team name"
            hint="People you invite see this name."
            initialName={team.name}
            maxLength={100}
            onSave={name => requestUpdate({ name })}
        />
    );
};

export default TeamNameScreen;
