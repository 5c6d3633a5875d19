import { screens } from "../screens";
import { openPhone } from "./phone";
import { expect, test } from "./test";

// The demo team's first sync takes seconds, so the screens of one role share a phone.
const demoPhonesByRole = new Map();

async function getDemoPhone(browser, role) {
    if (!demoPhonesByRole.has(role)) {
        const newPhone = await openPhone(await browser.newPage());
        await newPhone.signInToDemoTeam(role);
        demoPhonesByRole.set(role, newPhone);
    }
    const phone = demoPhonesByRole.get(role);
    await phone.restartScreens();
    return phone;
}

/** Declares one test per screen. `runTest(phone, screen)` receives the phone before the screen opens. */
export function testEachScreen(title, runTest) {
    for (const screen of screens) {
        test(`${screen.name} ${title}`, async ({ browser }) => {
            const { role = "owner" } = screen;
            const phone = role
                ? await getDemoPhone(browser, role)
                : await openPhone(await browser.newPage());
            await runTest(phone, screen);
            expect(phone.uncaughtErrors).toEqual([]);
            if (!role) {
                await phone.page.close();
            }
        });
    }

    test.afterAll(async () => {
        for (const { page } of demoPhonesByRole.values()) {
            await page.close();
        }
        demoPhonesByRole.clear();
    });
}
