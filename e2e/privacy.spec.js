import { openScreen, screens } from "./screens";
import {
    listInaccessibleControls,
    readExposedText,
} from "./support/inspection";
import { testEachScreen } from "./support/screenTests";
import { expect, test } from "./support/test";

const PRIVATE_VALUE_PATTERN =
    /[$€£]\s?\d\S*|\b\d+\.\d\d\b(?!%)|\w@\w\S*|\b\d+ [A-Z]\w+ (?:Row|Ln|Ct|St|Ave|Rd|Dr|Blvd|Way)\b/g;

test("the screen list covers every route", async ({ phone }) => {
    const routeNames = [
        ...(await phone.callPreview("listRouteNames", "owner")),
        ...(await phone.callPreview("listRouteNames", "packer")),
    ];
    const coveredNames = screens.flatMap(({ route, finalRoute }) => [
        route,
        finalRoute,
    ]);

    expect(routeNames.filter(name => !coveredNames.includes(name))).toEqual([]);
});

// Two checks share a test, because opening a screen takes far longer than inspecting it.
testEachScreen("is masked and accessible", async (phone, screen) => {
    await phone.callPreview("setPreferences", { isMasked: true });

    await openScreen(phone, screen);
    // A field shows its value while the user types in it.
    await phone.page.evaluate(() => document.activeElement.blur());

    // Sign-in shows only the address that the user has just typed.
    if (await phone.callPreview("isSignedIn")) {
        const exposedText = await readExposedText(phone.page);
        expect.soft(exposedText.match(PRIVATE_VALUE_PATTERN)).toBeNull();
    }
    expect.soft(await listInaccessibleControls(phone.page)).toEqual([]);
});
