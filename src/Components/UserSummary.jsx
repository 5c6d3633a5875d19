import { StyleSheet, View } from "react-native";
import { useUser } from "../Config/team";
import { spacing } from "../Config/tokens";
import AppText from "./AppText";
import Monogram from "./Monogram";
import EmailAddress from "./privacy/EmailAddress";

/** The signed-in user's avatar, name and address, on the header color. */
const UserSummary = ({ trailing }) => {
    const user = useUser();
    return (
        <View style={styles.row}>
            <Monogram isRound name={user.displayName} color="amber" size={48} />
            <View style={styles.texts}>
                <AppText variant="heading" color="onPrimary" numberOfLines={1}>
                    {user.displayName}
                </AppText>
                <AppText variant="caption" color="onPrimary" numberOfLines={1}>
                    <EmailAddress address={user.email} />
                </AppText>
            </View>
            {trailing}
        </View>
    );
};

export default UserSummary;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    texts: { flex: 1 },
});
