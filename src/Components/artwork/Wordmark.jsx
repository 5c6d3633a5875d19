import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/tokens";
import AppText from "../AppText";
import Logo from "./Logo";

const Wordmark = () => (
    <View style={styles.wordmark}>
        <Logo size={34} />
        <AppText variant="title" color="onPrimary">
            Flipcrate
        </AppText>
    </View>
);

export default Wordmark;

const styles = StyleSheet.create({
    wordmark: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
