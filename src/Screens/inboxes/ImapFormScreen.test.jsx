import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildInbox } from "../../../test/factories/inboxes";
import { HttpError } from "../../../test/http";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

async function openImapForm(params) {
    const linkInbox = jest.fn();
    await renderApp({
        route: "ImapForm",
        params,
        handlers: { "POST /inboxes": linkInbox },
    });
    return linkInbox;
}

async function submitCredentials() {
    await fillField("Email", "drops@example.com");
    await fillField("App password", "abcd efgh");
    await pressButton("Test and link");
}

function buildFailure(code) {
    return new HttpError(400, {
        code,
        fields: { imapHost: "Check the host." },
    });
}

test.each([
    ["iCloud", "imap", "imap.mail.me.com"],
    ["Yahoo", "yahoo", "imap.mail.yahoo.com"],
    ["AOL", "imap", "imap.aol.com"],
    ["Gmail", "gmail", "imap.gmail.com"],
])("the %s preset supplies its server", async (name, provider, imapHost) => {
    const linkInbox = await openImapForm();

    await pressButton(name, "radio");
    await submitCredentials();

    expect(linkInbox.mock.lastCall[0].body).toMatchObject({
        provider,
        imapHost,
        imapPort: 993,
    });
});

test.each([
    ["host_not_found", "Server not reached"],
    ["certificate_invalid", "No secure connection"],
    ["credential_refused", "Sign-in refused"],
])("%s names its step of the connection test", async (code, expectedLabel) => {
    const linkInbox = await openImapForm({ presetName: "Yahoo" });
    linkInbox.mockRejectedValue(buildFailure(code));

    await submitCredentials();

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test("the same values can be tested again after a timeout", async () => {
    const linkInbox = await openImapForm({ presetName: "Yahoo" });
    linkInbox.mockRejectedValueOnce(buildFailure("connection_timeout"));
    await submitCredentials();

    await pressButton("Test again");

    expect(screen.getByText("Inbox linked")).toBeOnTheScreen();
});

test("an invalid port is refused beside its field", async () => {
    await openImapForm();

    await fillField("Port", "99x");
    await pressButton("Test and link");

    expect(screen.getByText("Try 993.")).toBeOnTheScreen();
});

test("reconnecting needs only the new password", async () => {
    const connection = {
        provider: "yahoo",
        address: "drops@example.com",
        imapHost: "imap.mail.yahoo.com",
        imapPort: 993,
    };
    const linkInbox = await openImapForm({ inbox: buildInbox(connection) });

    await fillField("App password", "new");
    await pressButton("Test and link");

    expect(linkInbox.mock.lastCall[0].body).toEqual({
        ...connection,
        password: "new",
    });
});

test("the password is hidden until it is revealed", async () => {
    await openImapForm();
    expect(screen.getByLabelText("App password")).toHaveProp(
        "secureTextEntry",
        true,
    );

    await pressButton("Show password");

    expect(screen.getByLabelText("App password")).toHaveProp(
        "secureTextEntry",
        false,
    );
});

test("the steps link to the service's account settings", async () => {
    Linking.openURL.mockResolvedValue();
    await openImapForm({ presetName: "Gmail" });

    await pressButton("Open account settings", "link");

    expect(Linking.openURL).toHaveBeenCalledWith(
        "https://myaccount.google.com/apppasswords",
    );
});
