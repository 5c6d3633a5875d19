import { TEST_LOGINS } from "../../dev/testLogins";
import { apiPort } from "./instance";
import { createAccount, createEmailAddress, devClient } from "./server";

function collectUncaughtErrors(page) {
    const uncaughtErrors = [];
    page.on("pageerror", error => uncaughtErrors.push(error.stack));
    page.on("console", message => {
        // The preview only logs text outside a Text element; on a phone it is an exception.
        if (message.text().startsWith("Unexpected text node")) {
            uncaughtErrors.push(message.text());
        }
    });
    return uncaughtErrors;
}

/** Opens the preview in `page`, and returns the actions that specs share. */
export async function openPhone(page) {
    const callPreview = (method, argument) =>
        page.evaluate(
            ([name, value]) => window.preview[name](value),
            [method, argument],
        );

    const waitForSync = () =>
        page.waitForFunction(() => window.preview.isSynced());

    /** Signs in, by default as the owner of a new team, and returns the server-side account. */
    async function signIn({ email = createEmailAddress(), plan } = {}) {
        const session = await callPreview("signIn", { email, plan });
        await waitForSync();
        return createAccount(session);
    }

    // Screens below the current one stay in the page, hidden.
    const getText = text =>
        page.getByText(text, { exact: true }).filter({ visible: true });
    const getButton = name => page.getByRole("button", { name, exact: true });

    const uncaughtErrors = collectUncaughtErrors(page);
    await page.goto(`/dev/?apiPort=${apiPort}`);
    return {
        page,
        uncaughtErrors,
        callPreview,
        waitForSync,
        signIn,
        getText,
        getButton,
        pressButton: name => getButton(name).click(),
        fillField: (name, text) =>
            page.getByRole("textbox", { name, exact: true }).fill(text),
        openTab: name => page.getByRole("tab", { name }).click(),
        setControls: controls => callPreview("setControls", controls),

        async signInToDemoTeam(role = "owner") {
            await devClient.post("/demo-team");
            return signIn({ email: TEST_LOGINS[role] });
        },

        async restartScreens() {
            await callPreview("showBarcode", "");
            await callPreview("mountApp");
            await waitForSync();
        },

        async openMenuEntry(name) {
            await getButton("Open menu").click();
            await page
                .getByRole("navigation")
                .getByRole("button", { name: new RegExp(`^${name}`) })
                .click();
        },
    };
}
