import { fireEvent, screen } from "@testing-library/react-native";
import { createTestCamera } from "../../../test/camera";
import { listMutations } from "../../../test/database";
import { buildLot } from "../../../test/factories/inventory";
import { buildPackage } from "../../../test/factories/packages";
import {
    fillField,
    flushUpdates,
    pressButton,
    renderApp,
} from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

const UPS_NUMBER = "1Z84F2W90391574821";
const USPS_NUMBER = "9400111899223407551208";
const USPS_BARCODE = `]C142043215\u001d${USPS_NUMBER}`;
const UPC = "036000291452";
const FIELD_LABEL = "Tracking number or barcode";

function openScanner({ access, role, ...rows } = {}) {
    return renderApp({
        role,
        rows: { packages: [buildPackage()], ...rows },
        services: { camera: createTestCamera(access) },
        route: "Scanner",
    });
}

async function showFrame(...texts) {
    fireEvent(screen.getByTestId("camera"), "read", texts);
    await flushUpdates();
}

describe("the camera", () => {
    test("finds a package by its label's barcode", async () => {
        await openScanner({
            packages: [buildPackage({ trackingNumber: USPS_NUMBER })],
        });

        await showFrame(USPS_BARCODE);
        await pressButton("Open package");

        expect(
            screen.getByText("9400 1118 9922 3407 5512 08"),
        ).toBeOnTheScreen();
    });

    test("finds an item whose UPC-A it reports as EAN-13", async () => {
        await openScanner({ inventoryItems: [buildLot({ barcode: UPC })] });

        await showFrame(`0${UPC}`);
        await pressButton("Open item");

        expect(navigationRef.getCurrentRoute().name).toBe("ProductDetail");
    });

    test("reads a label that stays in view once", async () => {
        const { services } = await openScanner();

        await showFrame(UPS_NUMBER);
        await showFrame(UPS_NUMBER);
        await pressButton("Scan next");
        await showFrame(UPS_NUMBER, "42043215");

        expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
    });

    test("offers to add an unknown number", async () => {
        await openScanner();

        await showFrame(USPS_BARCODE);
        await pressButton("Add package with this number");

        expect(screen.getByLabelText("Tracking number")).toHaveDisplayValue(
            USPS_NUMBER,
        );
    });

    test("supplies the number of a package that had none", async () => {
        const { database } = await openScanner({
            packages: [buildPackage({ carrier: "Amazon", trackingNumber: "" })],
        });
        await showFrame("TBA123456789012");

        await pressButton("Add package with this number");
        await pressButton(/^Belongs to/);
        await pressButton(/Amazon package/, "radio");
        await pressButton("Save package");

        const [mutation] = await listMutations(database);
        expect([mutation.entityId, mutation.changedFields]).toEqual([
            "package-1",
            { trackingNumber: "TBA123456789012" },
        ]);
    });

    test("offers to attach an unknown product code", async () => {
        await openScanner();

        await showFrame(UPC);
        await pressButton("Attach to an item");

        expect(navigationRef.getCurrentRoute()).toMatchObject({
            name: "AttachBarcode",
            params: { barcode: UPC },
        });
    });

    test("has a torch", async () => {
        await openScanner();

        await pressButton("Turn on the light");

        expect(screen.getByTestId("camera")).toHaveProp("isTorchOn", true);
    });

    test("gives way to manual entry when it fails", async () => {
        await openScanner();

        fireEvent(screen.getByTestId("camera"), "error");

        expect(
            await screen.findByText("Camera isn’t available"),
        ).toBeOnTheScreen();
    });
});

describe("manual entry", () => {
    test("links to the phone's settings when the camera is denied", async () => {
        const { services } = await openScanner({ access: "denied" });

        await pressButton("Settings");

        expect(services.camera.openSettings).toHaveBeenCalled();
    });

    test("opens the package of a pasted number", async () => {
        const { services } = await openScanner({ access: "denied" });
        services.clipboard.readText.mockResolvedValue(
            "1z 84f 2w9 03 9157 4821\n",
        );

        await pressButton("Paste");
        await pressButton("Look up");

        expect(navigationRef.getCurrentRoute().name).toBe("PackageDetail");
    });

    test("drops its result when the text is cleared", async () => {
        await openScanner({ access: "denied" });
        await fillField(FIELD_LABEL, USPS_NUMBER);
        await pressButton("Look up");
        expect(await screen.findByText("No match yet")).toBeOnTheScreen();

        await pressButton("Clear text");

        expect(screen.queryByText("No match yet")).toBeNull();
    });

    test("can be left for the camera again", async () => {
        await openScanner();

        await pressButton("Type the number");
        await pressButton("Use the camera");

        expect(screen.getByTestId("camera")).toBeOnTheScreen();
    });
});

describe("Receive mode", () => {
    async function startReceiving(options) {
        const app = await openScanner(options);
        await pressButton("Receive", "radio");
        return app;
    }

    test("delivers each box of a stack once", async () => {
        const packages = [
            buildPackage(),
            buildPackage({ id: "package-2", trackingNumber: USPS_NUMBER }),
        ];
        const { database } = await startReceiving({ packages });

        for (const text of [UPS_NUMBER, UPS_NUMBER, UPC, USPS_BARCODE]) {
            await showFrame(text);
        }

        expect(screen.getByText("2 boxes received")).toBeOnTheScreen();
        expect(await listMutations(database)).toMatchObject([
            { entityId: "package-1", changedFields: { status: "delivered" } },
            { entityId: "package-2", changedFields: { status: "delivered" } },
        ]);
    });

    test("leaves an outbound package unchanged", async () => {
        const { database } = await startReceiving({
            packages: [buildPackage({ direction: "outbound" })],
        });

        await showFrame(UPS_NUMBER);

        expect(screen.getByText(/^Skipped/)).toBeOnTheScreen();
        expect(await listMutations(database)).toEqual([]);
    });

    test("can undo a typed box", async () => {
        const { database } = await startReceiving({ access: "denied" });
        await fillField(FIELD_LABEL, UPS_NUMBER);
        await pressButton("Mark delivered");

        await pressButton("Undo");

        expect(await database.execute("SELECT phase FROM packages")).toEqual([
            { phase: "open" },
        ]);
    });

    test("adds an unknown box as delivered", async () => {
        const { database } = await startReceiving();
        await showFrame(USPS_BARCODE);

        await pressButton("Add");
        await pressButton("Save package");

        const [mutation] = await listMutations(database);
        expect(mutation.changedFields).toEqual({
            trackingNumber: USPS_NUMBER,
            status: "delivered",
        });
        expect(await screen.findByText("1 box received")).toBeOnTheScreen();
    });
});

test.each([
    [UPS_NUMBER, "Package found"],
    [USPS_NUMBER, "No match yet"],
])("a packer who scans %s can only scan again", async (code, expectedTitle) => {
    const parcel = {
        id: "package-1",
        direction: "inbound",
        status: "in_transit",
        carrier: "UPS",
        trackingNumber: UPS_NUMBER,
    };
    await openScanner({ role: "packer", packages: [parcel] });
    expect(screen.queryByText("Receive")).toBeNull();

    await showFrame(code);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /package/ })).toBeNull();
});
