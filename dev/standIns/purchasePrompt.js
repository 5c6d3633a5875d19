import { Alert } from "react-native";

/** Stands in for the store's payment sheet on a phone. Resolves to the chosen purchase status. */
export function promptForPurchaseStatus() {
    return new Promise(resolve =>
        Alert.alert("Test purchase", "Nothing is charged.", [
            {
                text: "Cancel",
                style: "cancel",
                onPress: () => resolve("canceled"),
            },
            { text: "Refuse", onPress: () => resolve("refused") },
            { text: "Grant", onPress: () => resolve("granted") },
        ]),
    );
}
