import { act, screen } from "@testing-library/react-native";
import { buildStartedFlow } from "../../../test/factories/oauth";
import { buildSession } from "../../../test/factories/session";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const pendingIdentity = {
    identityToken: "identity-1",
    email: "jordan@example.com",
};

async function openSignIn() {
    const verifyCode = jest.fn(() => buildSession());
    await renderApp({
        session: null,
        handlers: {
            "GET /capabilities": () => ({
                hasGoogleClient: false,
                hasMicrosoftClient: true,
            }),
            "POST /auth/code": () => null,
            "POST /auth/verify": verifyCode,
            "POST /oauth/sign-in/start": buildStartedFlow,
            "POST /oauth/sign-in/complete": () => ({
                session: null,
                pendingIdentity,
            }),
            "POST /oauth/sign-in/verify": verifyCode,
        },
    });
    return verifyCode;
}

async function enterEmailedCode() {
    await pressButton("Email me a code");
    await fillField("6-digit code", "123456");
}

test("only configured providers have a button", async () => {
    await openSignIn();

    expect(
        screen.getByRole("button", { name: /Continue with/ }),
    ).toHaveTextContent("Microsoft");
});

test("a pending identity is linked to the address that the code proves", async () => {
    const verifyCode = await openSignIn();
    await pressButton("Continue with Microsoft");

    await fillField("Email", "other@example.com");
    await enterEmailedCode();

    expect(verifyCode.mock.lastCall[0].body).toMatchObject({
        identityToken: "identity-1",
        email: "other@example.com",
    });
});

test("signing in another way links no identity", async () => {
    const verifyCode = await openSignIn();
    await pressButton("Continue with Microsoft");

    await pressButton("Sign in another way");
    await enterEmailedCode();

    expect(verifyCode.mock.lastCall[0].url).toBe("/auth/verify");
});

async function waitInMailApp(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

test("time in another app counts toward resending the code", async () => {
    await openSignIn();
    await fillField("Email", "jordan@example.com");
    await pressButton("Email me a code");

    await waitInMailApp(30_000);

    expect(screen.getByRole("button", { name: "Resend code" })).toBeEnabled();
});

test("resending the code restarts the countdown", async () => {
    await openSignIn();
    await fillField("Email", "jordan@example.com");
    await pressButton("Email me a code");
    await waitInMailApp(30_000);

    await pressButton("Resend code");

    expect(screen.getByText("Resend in 0:30")).toBeOnTheScreen();
});
