// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import Config from "react-native-config";
import { registerApp } from "./src/Device/registerApp";
import { deviceServices } from "./src/Device/services";

if (!Config.API_URL?.startsWith("https://")) {
    throw new Error(`API_URL=${Config.API_URL} in .env is not an HTTPS URL`);
}

registerApp({ ...deviceServices, apiUrl: Config.API_URL });
