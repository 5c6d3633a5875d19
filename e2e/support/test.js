import { test as baseTest, expect } from "@playwright/test";
import { openPhone } from "./phone";

export { expect };

/** Runs the test with `phone`, and fails it on an uncaught exception in the preview. */
async function runCheckedTest(runTest, phone) {
    await runTest(phone);
    expect(phone.uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend({
    /** The signed-out preview. */
    phone: async ({ page }, runTest) =>
        runCheckedTest(runTest, await openPhone(page)),

    /** Another device, with its own storage. */
    secondPhone: async ({ browser }, runTest) => {
        const page = await browser.newPage();
        await runCheckedTest(runTest, await openPhone(page));
        await page.close();
    },
});
