import { screen } from "@testing-library/react-native";
import { buildInbox } from "../../../test/factories/inboxes";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

/** Returns the requested start days by inbox ID, as they arrive. */
async function openOlderMail() {
    const startDays = {};
    const inboxes = [
        buildInbox({ id: "first" }),
        buildInbox({ id: "second" }),
        buildInbox({ id: "paused", status: "paused" }),
    ];
    const handlerEntries = inboxes.map(({ id }) => [
        `POST /inboxes/${id}/scan`,
        ({ body }) => {
            startDays[id] = body.since;
        },
    ]);
    await renderApp({
        route: "OlderMail",
        params: { inboxId: "first" },
        rows: { inboxes },
        handlers: Object.fromEntries(handlerEntries),
    });
    return startDays;
}

async function chooseStartDay(day) {
    await pressButton(/Start date/);
    await fillField("Selected date", day);
}

test("the scan starts at the chosen day", async () => {
    const startDays = await openOlderMail();

    await chooseStartDay("2026-02-14");
    await pressButton("Start scan");

    expect(startDays).toEqual({ first: "2026-02-14" });
});

test("last year can be scanned in every active inbox", async () => {
    const startDays = await openOlderMail();

    await pressButton("All of 2025", "radio");
    await pressButton("All 2 active inboxes", "radio");
    await pressButton("Start scan");

    expect(startDays).toEqual({ first: "2025-01-01", second: "2025-01-01" });
});

test("a future day is refused beside its field", async () => {
    await openOlderMail();

    await chooseStartDay("2026-12-01");

    expect(screen.getByRole("alert")).toHaveTextContent(
        "Choose a day in the past.",
    );
});
