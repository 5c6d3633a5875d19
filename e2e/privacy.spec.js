import { openScreen, screens } from "./screens";
import {
    listInaccessibleControls,
    readExposedText,
} from "./support/inspection";
import { expect, test } from "./support/test";

const PRIVATE_VALUE_PATTERN =
    /[$€£]\s?\d\S*|\b\d+\.\d\d\b(?!%)|\w@\w\S*|\b\d+ [A-Z]\w+ (?:Row|Ln|Ct|St|Ave|Rd|Dr|Blvd|Way)\b/g;

const signedInScreens = screens.filter(({ role }) => role !== null);

test("the screen list covers every route", async ({ phone }) => {
    const routeNames = [
        ...(await phone.callPreview("listRouteNames", "owner")),
        ...(await phone.callPreview("listRouteNames", "packer")),
    ];

    expect(
        routeNames.filter(name => !screens.some(({ route }) => route === name)),
    ).toEqual([]);
});

for (const screen of signedInScreens) {
    // Two checks share a test, because opening a screen takes far longer than inspecting it.
    test(`${screen.name} is masked and accessible`, async ({ phone }) => {
        await phone.signInToDemoTeam(screen.role);
        await phone.callPreview("setPreferences", { isMasked: true });

        await openScreen(phone, screen);

        expect
            .soft(
                (await readExposedText(phone.page)).match(
                    PRIVATE_VALUE_PATTERN,
                ),
            )
            .toBeNull();
        expect.soft(await listInaccessibleControls(phone.page)).toEqual([]);
    });
}
