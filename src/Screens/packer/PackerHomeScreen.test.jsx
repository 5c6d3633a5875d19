import { fireEvent, screen } from "@testing-library/react-native";

import { listMutations } from "../../../test/database";
import {
    buildLabel,
    buildPdfBuffer,
    PDF_BASE64,
} from "../../../test/factories/labels";
import { buildSale } from "../../../test/factories/sales";
import { flushUpdates, pressButton, renderApp } from "../../../test/renderApp";
import { listRoutes } from "../../Routes/routes";

const BARCODE = "012345678905";
// Only the fields that a packer receives.
const SALE = {
    id: "sale-1",
    title: "Air Jordan 4 Black Cat",
    variant: "10.5",
    barcode: BARCODE,
    quantity: 2,
    platform: "eBay",
    soldAt: "2026-11-19",
    shipState: "to_pack",
    buyerCity: "Detroit",
    buyerState: "MI",
    createdAt: "2026-11-19T14:41:00Z",
};
const LABEL = buildLabel({ cost: null });

function openPackerHome({ sales = [SALE], labels = [], handlers } = {}) {
    return renderApp({
        role: "packer",
        rows: { sales, labels },
        handlers: { "GET /labels/label-1/pdf": buildPdfBuffer, ...handlers },
    });
}

async function showCode(code) {
    fireEvent(await screen.findByTestId("camera"), "read", [code]);
    await flushUpdates();
}

async function listChanges(database) {
    const mutations = await listMutations(database);
    return mutations.map(({ entityId, changedFields }) => [
        entityId,
        changedFields.shipState,
    ]);
}

async function openRejectedEdit() {
    const error = {
        code: "invalid",
        message: "That sale changed.",
        fields: {},
    };
    await openPackerHome({
        handlers: {
            "POST /sync": () => ({
                results: [{ status: "rejected", error, row: SALE }],
            }),
        },
    });
    await pressButton("Mark packed");
}

test("a packer has only Packer Home and Scanner", () => {
    expect(
        listRoutes("packer")
            .map(({ name }) => name)
            .sort(),
    ).toEqual(["PackerHome", "Scanner"]);
});

test("a sale shows its item, variant, quantity, city and label status", async () => {
    await openPackerHome();

    for (const text of [
        "Air Jordan 4 Black Cat",
        "× 2",
        "Size 10.5 · To Detroit, MI",
        "No label yet",
    ]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test("packing and shipping offline queue both edits and empty the list", async () => {
    const { database } = await openPackerHome();

    await pressButton("Mark packed");
    await pressButton("Mark shipped");

    expect(await screen.findByText("Nothing to ship")).toBeOnTheScreen();
    expect(await listChanges(database)).toEqual([
        ["sale-1", "packed"],
        ["sale-1", "shipped"],
    ]);
});

test("Undo brings back a sale that was marked shipped", async () => {
    await openPackerHome({ sales: [{ ...SALE, shipState: "packed" }] });
    await pressButton("Mark shipped");

    await pressButton("Undo");

    expect(await screen.findByText("Ready to ship")).toBeOnTheScreen();
});

test("a shared label goes to the share sheet", async () => {
    const { services } = await openPackerHome({ labels: [LABEL] });

    await pressButton("Open label");
    await screen.findByTestId("pdf");
    await pressButton("Print or share");

    expect(services.fileSharing.shareFiles.mock.lastCall[0]).toMatchObject({
        mimeType: "application/pdf",
        files: [{ content: PDF_BASE64, encoding: "base64" }],
    });
});

test("a label that is not shared cannot be opened", async () => {
    await openPackerHome({
        labels: [{ ...LABEL, isSharedWithPackers: false }],
    });

    expect(screen.getByText("Ask for label")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Open label" })).toBeNull();
});

test("a rejected edit shows its reason on Packer Home", async () => {
    await openRejectedEdit();

    expect(await screen.findByText("That sale changed.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Review" })).toBeNull();
});

test("a rejected edit can be discarded", async () => {
    await openRejectedEdit();

    await pressButton("Discard");
    await pressButton("Discard edit");

    expect(screen.queryByText("Couldn’t save")).toBeNull();
});

test("the account sheet offers sign-out", async () => {
    await openPackerHome();

    await pressButton("Account");

    expect(screen.getByText("Sign out")).toBeOnTheScreen();
});

test("a scanned label's sale can be marked shipped", async () => {
    await openPackerHome({
        sales: [{ ...SALE, shipState: "packed" }],
        labels: [LABEL],
    });
    await pressButton("Scan a package");
    await showCode(`42048201${LABEL.trackingNumber}`);

    await pressButton("Mark shipped");

    expect(await screen.findByText("Shipped")).toBeOnTheScreen();
});

test("a scanned item's sale can be marked packed", async () => {
    const { database } = await openPackerHome({
        sales: [
            { ...SALE, shipState: "packed" },
            { ...SALE, id: "sale-2" },
        ],
    });
    await pressButton("Scan a package");
    await showCode(BARCODE);

    await pressButton("Mark packed");

    expect(await listChanges(database)).toEqual([["sale-2", "packed"]]);
});

test("an owner who scans an unshipped label can open its sale", async () => {
    await renderApp({
        rows: { sales: [buildSale()], labels: [LABEL] },
        route: "Scanner",
    });
    await showCode(LABEL.trackingNumber);

    await pressButton(/Prismatic Evolutions ETB/);

    expect(await screen.findByText("Shipping label")).toBeOnTheScreen();
});
