import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { useLocalMutation } from "../../Database/hooks";
import { removeMutation } from "../../Sync/mutationQueue";

/** Open unless `mutationId` is null. */
const DiscardEditSheet = ({ mutationId, onClose }) => {
    const discarding = useLocalMutation(removeMutation);

    return (
        <ConfirmSheet
            isOpen={mutationId !== null}
            title="Discard this edit?"
            message="Its values will be gone from this phone."
            confirmLabel="Discard edit"
            onConfirm={() => discarding.mutate(mutationId)}
            onClose={onClose}
        />
    );
};

export default DiscardEditSheet;
