// The entry point of debug builds: the device adapters, and the API on Metro's host.
import "react-native-get-random-values";
import { TurboModuleRegistry } from "react-native";
import { registerApp } from "../src/Device/registerApp";
import { deviceServices } from "../src/Device/services";
import { createFakeBilling } from "./standIns/billing";
import { promptForPurchaseStatus } from "./standIns/purchasePrompt";

const { scriptURL } =
    TurboModuleRegistry.getEnforcing("SourceCode").getConstants();

registerApp({
    ...deviceServices,
    apiUrl: `http://${new URL(scriptURL).hostname}:8000`,
    billing: createFakeBilling({
        storage: deviceServices.preferenceStorage,
        getPurchaseStatus: promptForPurchaseStatus,
    }),
});
