import { Linking } from "react-native";
import { showError } from "./toasts";

export function openLink(url) {
    Linking.openURL(url).catch(showError);
}
