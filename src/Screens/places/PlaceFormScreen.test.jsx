import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildPackage } from "../../../test/factories/packages";
import { buildPlace } from "../../../test/factories/places";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

async function openPlaceForm() {
    const app = await renderApp({
        rows: { places: [buildPlace()] },
        route: "Places",
    });
    await pressButton(/418 Alder Row/);
    return app;
}

test("a new place appears in the list", async () => {
    await renderApp({ route: "Places" });

    await pressButton("Add a place");
    await fillField("Name", "Garage");
    await fillField("Address", "1 Main St, Dublin, OH");
    await fillField("ZIP code", "43017");
    await pressButton("Save place");

    expect(await screen.findByText("Garage")).toBeOnTheScreen();
});

test("a pasted address fills in the ZIP code", async () => {
    await renderApp({ route: "PlaceForm" });

    await fillField("Address", "1 Main St\nDublin, OH 43017-1234");

    expect(screen.getByLabelText("ZIP code")).toHaveDisplayValue("43017");
});

test("a place counts its packages", async () => {
    const packages = [buildPackage({ placeId: "place-1", eta: "2026-11-19" })];

    await renderApp({
        rows: { places: [buildPlace()], packages },
        route: "Places",
    });

    expect(screen.getByText("1 arriving today")).toBeOnTheScreen();
});

test("saving queues only the edited field", async () => {
    const { database } = await openPlaceForm();

    await fillField("Name", " Garage ");
    await pressButton("Save place");

    const [mutation] = await listMutations(database);
    expect(mutation.changedFields).toEqual({ label: "Garage" });
});

test("an empty name is refused beside its field", async () => {
    await openPlaceForm();

    await fillField("Name", "  ");
    await pressButton("Save place");

    expect(screen.getByRole("alert")).toHaveTextContent(
        "Name this place, like Home.",
    );
});

test("closing with edits asks first", async () => {
    await openPlaceForm();

    await fillField("Name", "Garage");
    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a confirmed deletion removes the place", async () => {
    await openPlaceForm();

    await pressButton("Delete place");
    await pressButton("Delete");

    expect(await screen.findByText("No places yet")).toBeOnTheScreen();
});
