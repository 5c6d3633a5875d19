import { createEmailAddress } from "../support/server";

async function requestCode(phone) {
    await phone.fillField("Email", createEmailAddress());
    await phone.pressButton("Email me a code");
    await phone.getText("Check your email").waitFor();
}

export const foundationScreens = [
    { name: "sign-in", role: null },
    { name: "code-entry", role: null, prepare: requestCode },
    { name: "onboarding", route: "Onboarding" },
    { name: "dashboard", route: "Home", hasQuery: true, hasEmptyState: true },
    {
        name: "drawer",
        route: "Home",
        prepare: phone => phone.pressButton("Open menu"),
    },
    { name: "places", route: "Places", hasQuery: true, hasEmptyState: true },
    { name: "place-form", route: "PlaceForm" },
    {
        name: "place-deletion",
        route: "Places",
        async prepare(phone) {
            await phone.pressButton(/^Home/);
            await phone.pressButton("Delete place");
        },
    },
];
