import dayjs from "dayjs";
import { answerConsent } from "./support/consent";
import {
    createEmailAddress,
    devClient,
    listSentEmails,
} from "./support/server";
import { expect, test } from "./support/test";

const ITEM_TITLE = "Prismatic Evolutions Elite Trainer Box";
const ORDER_EMAIL = {
    kind: "order",
    orderNumber: "102003418827",
    items: [{ title: ITEM_TITLE, quantity: 2 }],
};

const chooseOption = (phone, name) =>
    phone.page.getByRole("radio", { name }).click();

async function chooseInboxAction(phone, name) {
    await phone.pressButton("Inbox actions");
    await phone.pressButton(name);
}

/** Signs in as a new owner whose mailbox holds ORDER_EMAIL, and opens Add Inbox. */
async function openAddInbox(phone) {
    const account = await phone.signIn();
    await account.deliverEmail(ORDER_EMAIL);
    await phone.pressButton("Add inbox");
    return account;
}

async function linkByConsent(phone, providerName) {
    const account = await openAddInbox(phone);
    await chooseOption(phone, providerName);
    await answerConsent(phone, `Continue with ${providerName}`, {
        address: account.email,
    });
    await expect(phone.getText("1 order")).toBeVisible();
    return account;
}

test("acceptance check 2: a Gmail scan finds a confirmed order with incoming inventory", async ({
    phone,
}) => {
    await linkByConsent(phone, "Gmail");

    await phone.openMenuEntry("Orders");
    await expect(phone.getButton(/Target/)).toContainText("Confirmed");
    await phone.pressButton(/Target/);
    await expect(phone.getText(ITEM_TITLE)).toBeVisible();

    await phone.pressButton("Back");
    await phone.openTab("Inventory");
    await expect(phone.getButton(new RegExp(ITEM_TITLE))).toContainText(
        /incoming/i,
    );
});

for (const providerName of ["Gmail", "Outlook"]) {
    test(`a revoked ${providerName} inbox reconnects, keeps its order and catches up`, async ({
        phone,
    }) => {
        const account = await linkByConsent(phone, providerName);
        await devClient.post(`/oauth/accounts/${account.email}/revoke`);
        await account.deliverEmail({
            ...ORDER_EMAIL,
            orderNumber: "102003418828",
        });
        await expect(phone.getText("Revoked")).toBeVisible();

        await answerConsent(phone, "Reconnect to keep scanning");

        await expect(phone.getText("Active")).toBeVisible();
        await expect(phone.getText("2 orders")).toBeVisible();
    });
}

test("declined consent is explained", async ({ phone }) => {
    await openAddInbox(phone);

    await answerConsent(phone, "Continue with Gmail", { answer: "Decline" });

    await expect(phone.getText(/Google access wasn’t allowed/)).toBeVisible();
});

test("an IMAP inbox links once its password is corrected", async ({
    phone,
}) => {
    const account = await openAddInbox(phone);
    await chooseOption(phone, "IMAP");
    await phone.pressButton("Continue with IMAP");
    await phone.fillField("Host", "imap.example.com");
    await phone.fillField("User", account.email);
    await phone.fillField("App password", "wrong");
    await phone.pressButton("Test and link");
    await expect(phone.getText("Sign-in refused")).toBeVisible();

    await phone.fillField("App password", "abcd efgh ijkl mnop");
    await phone.pressButton("Test again");

    await expect(phone.getText("1 order")).toBeVisible();
});

test("a paused inbox reads the mail it missed once it resumes", async ({
    phone,
}) => {
    const account = await linkByConsent(phone, "Gmail");
    await chooseInboxAction(phone, "Pause scanning");
    await expect(phone.getText("Paused")).toBeVisible();
    await account.deliverEmail({ ...ORDER_EMAIL, orderNumber: "102003418828" });

    await chooseInboxAction(phone, "Resume scanning");

    await expect(phone.getText("2 orders")).toBeVisible();
});

test("scanning older mail finds an order from before the first 90 days", async ({
    phone,
}) => {
    const account = await linkByConsent(phone, "Outlook");
    const receivedAt = dayjs().subtract(120, "day").toISOString();
    await account.deliverEmail(
        { ...ORDER_EMAIL, orderNumber: "102003418828", receivedAt },
        { scan: false },
    );

    await chooseInboxAction(phone, "Scan older mail");
    await phone.pressButton("Start scan");

    await expect(phone.getText("2 orders")).toBeVisible();
});

for (const [choice, expectedCount] of [
    ["Keep the orders", 1],
    ["Delete the orders", 0],
]) {
    test(`removing an inbox with “${choice}” leaves ${expectedCount}`, async ({
        phone,
    }) => {
        const account = await linkByConsent(phone, "Gmail");

        await chooseInboxAction(phone, "Remove");
        await chooseOption(phone, choice);
        await phone.pressButton("Remove inbox");

        await expect(phone.getText("No inboxes yet")).toBeVisible();
        expect(await account.listRows("orders")).toHaveLength(expectedCount);
    });
}

test("a Gmail address signs in with Google alone", async ({ phone }) => {
    const address = createEmailAddress().replace("example.com", "gmail.com");

    await answerConsent(phone, "Continue with Google", { address });

    await expect(phone.getText("Let’s fill your crate")).toBeVisible();
});

test("a Microsoft account needs the emailed code only the first time", async ({
    phone,
    secondPhone,
}) => {
    const address = createEmailAddress();
    await answerConsent(phone, "Continue with Microsoft", { address });
    await phone.getText("Confirm your email once").waitFor();
    await phone.pressButton("Email me a code");
    await phone.getText("Check your email").waitFor();
    const [{ body }] = await listSentEmails(address);
    await phone.fillField("6-digit code", body.match(/\d{6}/)[0]);
    await phone.getText("Let’s fill your crate").waitFor();

    await answerConsent(secondPhone, "Continue with Microsoft", { address });

    await expect(secondPhone.getText("Hi, Jordan")).toBeVisible();
});
