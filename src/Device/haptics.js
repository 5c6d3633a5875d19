import { trigger } from "react-native-haptic-feedback";

export const haptics = {
    signalSuccess: () => trigger("notificationSuccess"),
};
