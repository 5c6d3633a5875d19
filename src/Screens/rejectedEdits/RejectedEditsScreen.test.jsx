import { screen } from "@testing-library/react-native";
import { buildPlace } from "../../../test/factories/places";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const REJECTION = {
    code: "invalid",
    message: "That name is taken.",
    fields: {},
};

/** Rejects the label "Garage", and applies any other. */
function handlePush({ body }) {
    const { label } = body.mutations[0].changedFields;
    const result =
        label === "Garage"
            ? { status: "rejected", error: REJECTION, row: buildPlace() }
            : { status: "applied", row: buildPlace({ label }) };
    return { results: [result] };
}

async function openRejectedEdit() {
    await renderApp({
        rows: { places: [buildPlace()] },
        route: "Places",
        handlers: { "POST /sync": handlePush },
    });
    await pressButton(/418 Alder Row/);
    await fillField("Name", "Garage");
    await pressButton("Save place");
    await pressButton("Review");
}

test("a rejected edit shows its reason and values", async () => {
    await openRejectedEdit();

    expect(await screen.findByText("That name is taken.")).toBeOnTheScreen();
    expect(screen.getByText("Garage")).toBeOnTheScreen();
});

test("a corrected edit is saved", async () => {
    await openRejectedEdit();

    await pressButton("Correct");
    await fillField("Label", "Back garage");
    await pressButton("Save again");
    await pressButton("Go back");

    expect(await screen.findByText("Back garage")).toBeOnTheScreen();
});

test("a discarded edit leaves the list", async () => {
    await openRejectedEdit();

    await pressButton("Discard");
    await pressButton("Discard edit");

    expect(await screen.findByText("Nothing left to fix")).toBeOnTheScreen();
});
