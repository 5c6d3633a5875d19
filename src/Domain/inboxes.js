import { sumBy } from "./sums";

export const PROVIDER_NAMES = {
    gmail: "Gmail",
    outlook: "Outlook",
    yahoo: "Yahoo",
    imap: "IMAP",
};

export const OAUTH_PROVIDERS = { gmail: "google", outlook: "microsoft" };

export const IMAP_PORT = 993;

/** Mail services by name. `steps` lead to an app password, starting at `accountUrl`. */
export const IMAP_PRESETS = {
    iCloud: {
        provider: "imap",
        host: "imap.mail.me.com",
        accountUrl: "https://account.apple.com",
        steps: [
            "Sign in to your Apple Account.",
            "Open Sign-In and Security, then App-Specific Passwords.",
            "Create one and paste it below, with your iCloud Mail address.",
        ],
    },
    Yahoo: {
        provider: "yahoo",
        host: "imap.mail.yahoo.com",
        accountUrl: "https://login.yahoo.com/account/security",
        steps: [
            "Open your Yahoo account’s Security page.",
            "Create an app password named Flipcrate.",
            "Copy it and paste it below.",
        ],
    },
    AOL: {
        provider: "imap",
        host: "imap.aol.com",
        accountUrl: "https://login.aol.com/account/security",
        steps: [
            "Open your AOL account’s Security page.",
            "Create an app password named Flipcrate.",
            "Copy it and paste it below.",
        ],
    },
    Gmail: {
        provider: "gmail",
        host: "imap.gmail.com",
        accountUrl: "https://myaccount.google.com/apppasswords",
        steps: [
            "Turn on 2-Step Verification for your Google Account.",
            "Open App passwords and create one named Flipcrate.",
            "Copy it and paste it below.",
        ],
    },
};

export function findPresetName(imapHost) {
    return Object.keys(IMAP_PRESETS).find(
        name => IMAP_PRESETS[name].host === imapHost,
    );
}

/** "Gmail", "iCloud" or "IMAP" */
export function getServiceName({ provider, imapHost }) {
    return findPresetName(imapHost) ?? PROVIDER_NAMES[provider];
}

export function isScannable({ status }) {
    return status !== "paused" && status !== "revoked";
}

export function isScanRunning(inbox) {
    return (
        isScannable(inbox) &&
        (inbox.isScanning || inbox.status === "connecting")
    );
}

export function summarizeInboxes(inboxes) {
    const scanInstants = inboxes.map(inbox => inbox.lastScanAt).filter(Boolean);
    return {
        orderCount: sumBy(inboxes, inbox => inbox.orderCount),
        lastScanAt: scanInstants.sort().pop(),
    };
}
