import { test as baseTest, expect } from "@playwright/test";
import { openPhone } from "./phone";

export { expect };

export const test = baseTest.extend({
    /** The signed-out preview. An uncaught exception in it fails the test. */
    phone: async ({ page }, runTest) => {
        const uncaughtErrors = [];
        page.on("pageerror", error => uncaughtErrors.push(error.stack));
        page.on("console", message => {
            // The preview only logs text outside a Text element; on a phone it is an exception.
            if (message.text().startsWith("Unexpected text node")) {
                uncaughtErrors.push(message.text());
            }
        });
        await runTest(await openPhone(page));
        expect(uncaughtErrors).toEqual([]);
    },

    /** Another device, with its own storage. */
    secondPhone: async ({ browser }, runTest) => {
        const context = await browser.newContext();
        await runTest(await openPhone(await context.newPage()));
        await context.close();
    },
});
