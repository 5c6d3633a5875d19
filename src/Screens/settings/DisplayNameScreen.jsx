import { renameUser } from "../../Api/account";
import { useApiRequest } from "../../Api/hooks";
import { useUser } from "../../Config/team";
import { useSessionStore } from "../../stores/sessionStore";
import NameForm from "./NameForm";

const DisplayNameScreen = () => {
    const user = useUser();
    const updateUser = useSessionStore(state => state.updateUser);
    const requestRename = useApiRequest(renameUser);
    return (
        <NameForm
            title="Your name"
            hint="This is how your teammates see you."
            autoComplete="name"
            initialName={user.displayName}
            maxLength={80}
            onSave={displayName =>
                requestRename({ displayName }).then(updateUser)
            }
        />
    );
};

export default DisplayNameScreen;
