/** Presses `buttonName`, then answers the fake consent page that it opens. */
export async function answerConsent(
    phone,
    buttonName,
    { address, answer = "Allow" } = {},
) {
    const [popup] = await Promise.all([
        phone.page.waitForEvent("popup"),
        phone.pressButton(buttonName),
    ]);
    if (address) {
        await popup.getByLabel("Email").fill(address);
    }
    await Promise.all([
        popup.waitForEvent("close"),
        popup
            .getByRole("button", { name: answer })
            .click({ noWaitAfter: true }),
    ]);
}
