import { screen } from "@testing-library/react-native";
import { buildSession } from "../../../test/factories/session";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { usePreferencesStore } from "../../stores/preferencesStore";

async function openSettings(options) {
    const updateTeam = jest.fn(({ body }) => body);
    await renderApp({
        route: "Settings",
        handlers: {
            "PATCH /team": updateTeam,
            "PATCH /me": ({ body }) => ({ ...buildSession().user, ...body }),
        },
        ...options,
    });
    return { updateTeam };
}

test("it shows when the phone last synced", async () => {
    await openSettings();

    expect(screen.getByText("Last synced 9:41 AM")).toBeOnTheScreen();
});

test("the privacy eye masks the user’s address", async () => {
    await openSettings();

    await pressButton("Privacy eye", "switch");

    expect(screen.queryByText("jordan@example.com")).toBeNull();
});

test("the chosen appearance is stored", async () => {
    await openSettings();

    await pressButton(/Appearance/);
    await pressButton("Dark", "radio");

    expect(usePreferencesStore.getState().appearance).toBe("dark");
});

test("a saved display name shows at once", async () => {
    await openSettings();

    await pressButton(/Your name/);
    await fillField("Name", " Jo Reyes ");
    await pressButton("Save name");

    expect(screen.getByRole("button", { name: /Your name/ })).toHaveTextContent(
        /Jo Reyes$/,
    );
});

test("the team name is sent", async () => {
    const { updateTeam } = await openSettings();

    await pressButton(/Reyes Resale/);
    await fillField("Name", "Reyes Cards");
    await pressButton("Save name");

    expect(updateTeam).toHaveReturnedWith({ name: "Reyes Cards" });
});

test.each([
    [/Time zone/, " são paulo", /Sao Paulo/, { timeZone: "America/Sao_Paulo" }],
    [/Currency/, "cad", /Canadian dollar/, { currency: "CAD" }],
])(
    "%s is searched, confirmed and sent",
    async (rowName, searchText, optionName, expected) => {
        const { updateTeam } = await openSettings();

        await pressButton(rowName);
        await fillField("Search", searchText);
        await pressButton(optionName, "radio");
        await pressButton("Switch");

        expect(updateTeam).toHaveReturnedWith(expected);
    },
);

test("a helper sees the team’s settings but cannot open them", async () => {
    await openSettings({ role: "helper" });

    expect(screen.getByText("New York")).toBeOnTheScreen();
    expect(
        screen.queryByRole("button", { name: /Time zone|Currency/ }),
    ).toBeNull();
});

test("the plan row opens Plan", async () => {
    await openSettings();

    await pressButton(/Pro, yearly/);

    expect(screen.getByText("Your plan")).toBeOnTheScreen();
});
