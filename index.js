// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import Config from "react-native-config";
import { registerApp } from "./src/Device/registerApp";
import { deviceServices } from "./src/Device/services";

registerApp({ ...deviceServices, apiUrl: Config.API_URL });
