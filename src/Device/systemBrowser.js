import { Linking } from "react-native";

const RETURN_URL = "flipcrate://oauth";

let finishPendingVisit = null;

export const systemBrowser = {
    /**
     * Opens `url`, and resolves to the deep link that returns from it, or to null once another page
     * is opened. Switching apps does not end a visit, since two-step verification often needs that.
     */
    openConsentPage(url) {
        finishPendingVisit?.(null);
        return new Promise((resolve, reject) => {
            const subscription = Linking.addEventListener("url", event => {
                if (event.url.startsWith(RETURN_URL)) {
                    finishPendingVisit(event.url);
                }
            });
            finishPendingVisit = deepLink => {
                subscription.remove();
                finishPendingVisit = null;
                resolve(deepLink);
            };
            Linking.openURL(url).catch(reject);
        });
    },
};
