import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import { useAnnouncement } from "../useAnnouncement";

const FieldError = ({ message }) => {
    useAnnouncement(message);
    return (
        <View accessible role="alert" aria-live="polite" style={styles.row}>
            <Icon icon={CircleAlert} color="danger" size={16} />
            <AppText variant="label" color="danger" style={styles.message}>
                {message}
            </AppText>
        </View>
    );
};

export default FieldError;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: 6 },
    message: { flex: 1, marginTop: -1 },
});
