import { StyleSheet, View } from "react-native";
import EmailAddress from "../../Components/privacy/EmailAddress";
import Sheet from "../../Components/sheets/Sheet";
import { selectMembership, useSessionStore } from "../../stores/sessionStore";
import TeamList from "../team/TeamList";
import SettingsRow from "./SettingsRow";
import { useAccountActions } from "./useAccountActions";

/** The account's actions for users without Settings: packers, and those who cannot open a team. */
const AccountSheet = ({ isOpen, onClose }) => {
    const user = useSessionStore(state => state.user);
    const membership = useSessionStore(selectMembership);
    const { actions, sheets } = useAccountActions();
    return (
        <>
            <Sheet
                isOpen={isOpen}
                title={user.displayName}
                message={<EmailAddress address={user.email} />}
                onClose={onClose}
            >
                {membership && <TeamList />}
                <View style={styles.rows}>
                    {actions.map(action => (
                        <SettingsRow
                            key={action.title}
                            {...action}
                            onPress={() => {
                                onClose();
                                action.onPress();
                            }}
                        />
                    ))}
                </View>
            </Sheet>
            {sheets}
        </>
    );
};

export default AccountSheet;

const styles = StyleSheet.create({
    rows: { marginHorizontal: -10 },
});
