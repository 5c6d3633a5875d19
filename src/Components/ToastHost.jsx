import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { shadows, spacing } from "../Config/tokens";
import Banner from "./Banner";
import FreeText from "./privacy/FreeText";

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

function renderToast({ type, text1, isVisible, props: { action } }) {
    const runAction = () => {
        Toast.hide();
        action.onPress();
    };
    return (
        isVisible && (
            <Banner
                tone="inverse"
                icon={type === "error" ? CircleAlert : CircleCheck}
                title={<FreeText text={text1} />}
                action={action && { label: action.label, onPress: runAction }}
                style={styles.toast}
            />
        )
    );
}

const toastConfig = { success: renderToast, error: renderToast };

const ToastHost = () => {
    const insets = useSafeAreaInsets();
    return (
        <Toast
            config={toastConfig}
            position="bottom"
            bottomOffset={insets.bottom + BOTTOM_OFFSET}
        />
    );
};

export default ToastHost;

const styles = StyleSheet.create({
    toast: {
        alignSelf: "stretch",
        marginHorizontal: spacing.lg,
        boxShadow: shadows.raised,
    },
});
