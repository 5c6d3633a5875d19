import { createEmailAddress, listSentEmails } from "./support/server";
import { expect, test } from "./support/test";

test("a new user signs in with the emailed code and lands on Onboarding", async ({
    phone,
}) => {
    const email = createEmailAddress();
    await phone.fillField("Email", ` ${email.toUpperCase()} `);
    await phone.pressButton("Email me a code");
    await phone.getText("Check your email").waitFor();

    const [{ body }] = await listSentEmails(email);
    await phone.fillField("6-digit code", body.match(/\d{6}/)[0]);

    await expect(phone.getText("Let’s fill your crate")).toBeVisible();
});
