import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import ButtonRow from "../../Components/ButtonRow";
import { spacing } from "../../Config/tokens";

/** Says why an entry needs review. `children` are its buttons. */
const EntryBody = ({ explanation, children }) => (
    <View style={styles.body}>
        <AppText variant="label" weight="regular" color="textSecondary">
            {explanation}
        </AppText>
        <ButtonRow>{children}</ButtonRow>
    </View>
);

export default EntryBody;

const styles = StyleSheet.create({
    body: { gap: spacing.md, padding: spacing.row, paddingTop: 0 },
});
