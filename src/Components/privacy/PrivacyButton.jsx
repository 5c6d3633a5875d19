import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { usePreferencesStore } from "../../stores/preferencesStore";
import IconButton from "../IconButton";
import { useIsMasked } from "./useMasking";

const PrivacyButton = () => {
    const isMasked = useIsMasked();
    const toggleMasking = usePreferencesStore(state => state.toggleMasking);
    return (
        <IconButton
            icon={isMasked ? EyeOff : Eye}
            label={isMasked ? "Show private details" : "Hide private details"}
            isActive={isMasked}
            onPress={toggleMasking}
        />
    );
};

export default PrivacyButton;
