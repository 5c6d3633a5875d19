import { useScrollToTop } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../Config/tokens";
import { useFocusedInputScroll } from "./useFocusedInputScroll";
import { useRefreshControl } from "./useRefreshControl";

/** The scrolling column of cards inside ScreenLayout. */
const ScreenBody = ({ isRefreshable = true, children }) => {
    const refreshControl = useRefreshControl();
    const scrollProps = useFocusedInputScroll();
    useScrollToTop(scrollProps.ref);

    return (
        <ScrollView
            {...scrollProps}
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
