import { answerConsent } from "../support/consent";
import { createEmailAddress } from "../support/server";

const openActions = phone => phone.getButton("Inbox actions").last().click();

async function failConnectionTest(phone) {
    await phone.fillField("Host", "imap.example.com");
    await phone.fillField("User", "backup@example.com");
    await phone.fillField("App password", "wrong");
    await phone.pressButton("Test and link");
    await phone.getText("Sign-in refused").waitFor();
}

export const inboxScreens = [
    { name: "inboxes", route: "Inboxes", hasQuery: true, hasEmptyState: true },
    { name: "inbox-actions", route: "Inboxes", prepare: openActions },
    {
        name: "inbox-removal",
        route: "Inboxes",
        async prepare(phone) {
            await openActions(phone);
            await phone.pressButton("Remove");
        },
    },
    { name: "add-inbox", route: "AddInbox" },
    { name: "imap-preset", route: "ImapForm", params: { presetName: "Yahoo" } },
    { name: "imap-failure", route: "ImapForm", prepare: failConnectionTest },
    {
        name: "older-mail",
        route: "OlderMail",
        paramsQuery:
            "SELECT id AS inboxId FROM inboxes WHERE status = 'active'",
    },
    {
        name: "confirm-email",
        role: null,
        async prepare(phone) {
            await answerConsent(phone, "Continue with Microsoft", {
                address: createEmailAddress(),
            });
            await phone.getText("Confirm your email once").waitFor();
        },
    },
];
