import { Linking } from "react-native";
import { systemBrowser } from "./systemBrowser";

const CONSENT_URL = "https://accounts.example.com/consent";
const DEEP_LINK = "flipcrate://oauth?returnCode=return-1";

function receiveLink(url) {
    const [, handleLink] = Linking.addEventListener.mock.lastCall;
    handleLink({ url });
}

beforeEach(() => {
    Linking.openURL.mockResolvedValue();
    Linking.addEventListener.mockReturnValue({ remove() {} });
});

test("a visit ends with the OAuth deep link and ignores other links", async () => {
    const visit = systemBrowser.openConsentPage(CONSENT_URL);

    receiveLink("flipcrate://other");
    receiveLink(DEEP_LINK);

    expect(await visit).toBe(DEEP_LINK);
});

test("a new visit cancels the unfinished one", async () => {
    const visits = [
        systemBrowser.openConsentPage(CONSENT_URL),
        systemBrowser.openConsentPage(CONSENT_URL),
    ];

    receiveLink(DEEP_LINK);

    expect(await Promise.all(visits)).toEqual([null, DEEP_LINK]);
});

test("a visit fails when no browser opens", async () => {
    Linking.openURL.mockRejectedValue(new Error("No browser"));

    await expect(systemBrowser.openConsentPage(CONSENT_URL)).rejects.toThrow(
        "No browser",
    );
});
