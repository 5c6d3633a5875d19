import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../Config/tokens";
import { useRefreshControl } from "./useRefreshControl";

/** The scrolling column of cards inside ScreenLayout. */
const ScreenBody = ({ isRefreshable = true, children }) => {
    const refreshControl = useRefreshControl();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={isRefreshable ? refreshControl : undefined}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
};

export default ScreenBody;

const styles = StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg },
});
