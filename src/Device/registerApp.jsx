import { AppRegistry } from "react-native";
import { name as appName } from "../../app.json";
import App from "../App";
import { runBackgroundSync } from "../Notifications/backgroundSync";
import { registerBackgroundTask } from "./backgroundFetch";

export function registerApp(services) {
    AppRegistry.registerComponent(appName, () => () => (
        <App services={services} />
    ));
    registerBackgroundTask(() => runBackgroundSync(services));
}
