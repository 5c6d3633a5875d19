import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { deleteAccount } from "../../Api/account";
import { useApiMutation } from "../../Api/hooks";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import OptionCard from "../../Components/OptionCard";
import Sheet from "../../Components/sheets/Sheet";
import { showToast } from "../../Components/toasts";
import { getCurrentPlan } from "../../Domain/plans";
import { findOwnedTeam, useSessionStore } from "../../stores/sessionStore";
import { useIsOffline } from "../../stores/syncStore";

const OpenDeleteAccountSheet = ({ onClose }) => {
    const { user, endSession } = useSessionStore();
    const isOffline = useIsOffline();
    const [isAcknowledged, setIsAcknowledged] = useState(false);
    const deletion = useApiMutation(deleteAccount, {
        onSuccess() {
            endSession();
            showToast("Your account was deleted");
        },
    });
    const ownedTeam = findOwnedTeam(user);

    return (
        <Sheet
            isOpen
            title="Delete your account?"
            message={
                ownedTeam
                    ? `This also deletes ${ownedTeam.name} for everyone on it: its orders, inventory, sales, labels and inbox links. Your mail isn’t touched.`
                    : "You’ll leave every team you’re on. The work you did there stays with the team."
            }
            onClose={onClose}
        >
            {ownedTeam && getCurrentPlan(ownedTeam) !== "free" && (
                <Banner
                    tone="warning"
                    icon={Store}
                    message="If you pay through your phone’s store, cancel the subscription there too."
                />
            )}
            <OptionCard
                role="checkbox"
                isDense
                title="I understand this can’t be undone"
                isSelected={isAcknowledged}
                onPress={() => setIsAcknowledged(!isAcknowledged)}
            />
            <ButtonRow>
                <Button variant="tonal" label="Cancel" onPress={onClose} />
                <Button
                    variant="destructive"
                    label={isOffline ? "Needs connection" : "Delete forever"}
                    isDisabled={isOffline || !isAcknowledged}
                    isLoading={deletion.isPending}
                    onPress={deletion.mutate}
                />
            </ButtonRow>
        </Sheet>
    );
};

const DeleteAccountSheet = ({ isOpen, onClose }) =>
    isOpen && <OpenDeleteAccountSheet onClose={onClose} />;

export default DeleteAccountSheet;
