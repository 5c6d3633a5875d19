import { screen } from "@testing-library/react-native";
import { buildInbox } from "../../../test/factories/inboxes";
import { buildStartedFlow } from "../../../test/factories/oauth";
import { HttpError } from "../../../test/http";
import { pressButton, renderApp } from "../../../test/renderApp";

async function openAddInbox({ hasClients = true, ...options } = {}) {
    const startFlow = jest.fn(buildStartedFlow);
    const completeFlow = jest.fn();
    const { services } = await renderApp({
        route: "AddInbox",
        handlers: {
            "GET /capabilities": () => ({
                hasGoogleClient: hasClients,
                hasMicrosoftClient: hasClients,
            }),
            "POST /oauth/inbox/start": startFlow,
            "POST /oauth/inbox/complete": completeFlow,
        },
        ...options,
    });
    return { startFlow, completeFlow, services };
}

test("consent is redeemed with the flow's secret and the deep link's code", async () => {
    const { completeFlow } = await openAddInbox();

    await pressButton("Continue with Gmail");

    expect(completeFlow.mock.lastCall[0].body).toEqual({
        flowSecret: "secret-1",
        returnCode: "return-1",
    });
    expect(screen.getByRole("heading", { name: "Inboxes" })).toBeOnTheScreen();
});

test("leaving the browser unfinished allows another attempt", async () => {
    const { startFlow, services } = await openAddInbox();
    services.systemBrowser.openConsentPage.mockReturnValue(
        new Promise(() => {}),
    );

    await pressButton("Continue with Gmail");
    await pressButton("Continue with Gmail");

    expect(startFlow).toHaveBeenCalledTimes(2);
});

test("retrying a failed redemption starts a new flow", async () => {
    const { startFlow, completeFlow } = await openAddInbox();
    completeFlow.mockRejectedValueOnce(new HttpError(503));

    await pressButton("Continue with Gmail");
    await pressButton("Retry");

    expect(startFlow).toHaveBeenCalledTimes(2);
});

test("without a Google client, Gmail offers an app password", async () => {
    await openAddInbox({ hasClients: false });

    await pressButton("Continue with Gmail");

    expect(screen.getByText(/Turn on 2-Step Verification/)).toBeOnTheScreen();
});

test("without a Microsoft client, Outlook says why it is unavailable", async () => {
    await openAddInbox({ hasClients: false });

    await pressButton(/Outlook/, "radio");

    expect(screen.getByText(/only with Microsoft sign-in/)).toBeOnTheScreen();
    expect(
        screen.getByRole("button", { name: "Continue with Outlook" }),
    ).toBeDisabled();
});

test("the plan's limit is shown before the IMAP form", async () => {
    await openAddInbox({
        team: { plan: "free" },
        rows: { inboxes: [buildInbox()] },
    });

    await pressButton(/Yahoo/, "radio");
    await pressButton("Continue with Yahoo");

    expect(
        screen.getByText(/The Free plan includes 1 inbox/),
    ).toBeOnTheScreen();
});
