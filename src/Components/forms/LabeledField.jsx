import { StyleSheet, View } from "react-native";
import AppText from "../AppText";
import FieldError from "./FieldError";

/** Puts a label above a control, and its error or hint below. */
const LabeledField = ({ label, hint, errorMessage, children }) => (
    <View style={styles.field}>
        <AppText variant="label" color="textSecondary">
            {label}
        </AppText>
        {children}
        {Boolean(errorMessage) && <FieldError message={errorMessage} />}
        {!errorMessage && Boolean(hint) && (
            <AppText variant="caption" color="textSecondary">
                {hint}
            </AppText>
        )}
    </View>
);

export default LabeledField;

const styles = StyleSheet.create({
    field: { gap: 6, marginBottom: 2 },
});
