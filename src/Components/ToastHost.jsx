import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { shadows, spacing } from "../Config/tokens";
import Banner from "./Banner";
import FreeText from "./privacy/FreeText";
import { useAnnouncement } from "./useAnnouncement";

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

const ToastBanner = ({ type, message, action }) => {
    useAnnouncement(message);

    const runAction = () => {
        Toast.hide();
        action.onPress();
    };

    return (
        <Banner
            tone="inverse"
            icon={type === "error" ? CircleAlert : CircleCheck}
            title={<FreeText text={message} />}
            action={action && { label: action.label, onPress: runAction }}
            style={styles.toast}
        />
    );
};

function renderToast({ type, text1, isVisible, props: { action } }) {
    return (
        isVisible && <ToastBanner type={type} message={text1} action={action} />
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
