// `npm run screenshots` writes build/screenshots/<screen>/<state>-<color scheme>-<width>.png.
import { openScreen, screens } from "./screens";
import { testEachScreen } from "./support/screenTests";
import { test } from "./support/test";

const VIEWPORTS = [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 700;

// A comma-separated list that limits the captured states.
const selectedStates = process.env.SCREENSHOT_STATES?.split(",");

async function captureState({ page }, screenName, state) {
    if (selectedStates && !selectedStates.includes(state)) {
        return;
    }
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ["dark", "light"]) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await page.screenshot({
                path: `build/screenshots/${screenName}/${state}-${colorScheme}-${viewport.width}.png`,
            });
        }
    }
}

async function captureTeamStates(phone, { name, hasQuery }) {
    await phone.callPreview("setPreferences", { isMasked: true });
    await captureState(phone, name, "masked");
    await phone.callPreview("setPreferences", { isMasked: false });

    if (hasQuery) {
        await phone.setControls({ isDatabaseStalled: true });
        await phone.callPreview("resetQueries");
        await captureState(phone, name, "loading");
        await phone.setControls({
            isDatabaseStalled: false,
            isDatabaseFailing: true,
        });
        await captureState(phone, name, "failed");
        await phone.setControls({ isDatabaseFailing: false });
        await phone.callPreview("resetQueries");
    }

    await phone.setControls({ isOffline: true });
    await captureState(phone, name, "offline");
    await phone.setControls({ isOffline: false });
}

testEachScreen("screenshots", async (phone, screen) => {
    await openScreen(phone, screen);
    await captureState(phone, screen.name, "data");
    if (await phone.callPreview("isSignedIn")) {
        await captureTeamStates(phone, screen);
    }
});

test("empty screenshots", async ({ phone }) => {
    test.slow();
    await phone.signIn();
    for (const screen of screens.filter(({ hasEmptyState }) => hasEmptyState)) {
        await phone.restartScreens();
        await openScreen(phone, screen);
        await captureState(phone, screen.name, "empty");
    }
});
