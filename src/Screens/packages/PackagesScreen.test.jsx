import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildPackage } from "../../../test/factories/packages";
import { buildPlace } from "../../../test/factories/places";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

function buildPackages(count, fields) {
    return Array.from({ length: count }, (_, index) =>
        buildPackage({
            id: `package-${index}`,
            trackingNumber: `1Z84F2W9039157000${index}`,
            ...fields,
        }),
    );
}

function openPackages(packages) {
    return renderApp({
        rows: { packages, places: [buildPlace()] },
        route: "Packages",
    });
}

test("See all lists the whole group", async () => {
    await openPackages(buildPackages(5));
    expect(screen.queryByText("UPS …0004")).toBeNull();

    await pressButton("See all 5");

    expect(screen.getByText("UPS …0004")).toBeOnTheScreen();
});

test("a figure in the header opens its group", async () => {
    await openPackages(buildPackages(1));

    await pressButton(/Exception/);

    expect(screen.getByText("No delivery problems")).toBeOnTheScreen();
});

test("outbound packages have their own list", async () => {
    await openPackages([buildPackage({ direction: "outbound" })]);
    expect(screen.queryByText("UPS …4821 · To buyer")).toBeNull();

    await pressButton("Sent to buyers", "radio");

    expect(screen.getByText("UPS …4821 · To buyer")).toBeOnTheScreen();
});

test("adding a package leaves the carrier to the server", async () => {
    const { database } = await openPackages([]);

    await pressButton("Add a package");
    await fillField("Tracking number", " 1z 84f 2w9 03 9157 4821");
    await pressButton(/^Going to/);
    await pressButton("Home", "radio");
    await pressButton("Save package");

    const [mutation] = await listMutations(database);
    expect(mutation.changedFields).toEqual({
        trackingNumber: "1Z84F2W90391574821",
        placeId: "place-1",
    });
    expect(screen.getByText("Tracking number added")).toBeOnTheScreen();
});

test("a tracked number is refused beside its field", async () => {
    await openPackages([buildPackage()]);

    await pressButton("Add a package");
    await fillField("Tracking number", "1Z 84F2W90391574821");
    await pressButton("Save package");

    expect(screen.getByRole("alert")).toHaveTextContent(
        "You’re already tracking this number.",
    );
});

describe("Did these arrive?", () => {
    async function openStalePackages() {
        const app = await openPackages(
            buildPackages(3, { lastEventAt: "2026-11-01T12:00:00Z" }),
        );
        await pressButton("Confirm");
        return app;
    }

    test("delivers all but the unchecked packages", async () => {
        const { database } = await openStalePackages();

        await pressButton(/…0001/, "checkbox");
        await pressButton("Mark 2 delivered");

        expect(await listMutations(database)).toMatchObject([
            { entityId: "package-0", changedFields: { status: "delivered" } },
            { entityId: "package-2", changedFields: { status: "delivered" } },
        ]);
    });

    test("Undo takes the deliveries back", async () => {
        await openStalePackages();
        await pressButton("Mark 3 delivered");
        expect(screen.getByText("All caught up")).toBeOnTheScreen();

        await pressButton("Undo");

        expect(screen.getByText("Mark 3 delivered")).toBeOnTheScreen();
    });

    test("Select none disables the confirmation", async () => {
        await openStalePackages();

        await pressButton("Select none");

        expect(
            screen.getByRole("button", { name: "Mark 0 delivered" }),
        ).toBeDisabled();
    });
});
