import { screen } from "@testing-library/react-native";

import { buildLabel } from "../../../test/factories/labels";
import { buildSale } from "../../../test/factories/sales";
import { HttpError } from "../../../test/http";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

async function openForm() {
    const attachLabel = jest.fn(() => buildLabel());
    const { services } = await renderApp({
        rows: {
            sales: [
                buildSale(),
                buildSale({ id: "sale-2", title: "Kobe 6 Protro" }),
            ],
        },
        route: "AttachLabel",
        params: { saleId: "sale-1" },
        handlers: { "POST /labels/attach": attachLabel },
    });
    await fillField("Tracking number", "1z 999 aa1 01 2345 6784");
    return { attachLabel, pickPdf: services.documentPicker.pickPdf };
}

const getSentFields = attachLabel =>
    Object.fromEntries(attachLabel.mock.lastCall[0].body);

test("a label is kept from packers by default", async () => {
    const { attachLabel } = await openForm();
    await pressButton(/Choose a PDF/);

    await pressButton("Attach label");

    expect(getSentFields(attachLabel)).toEqual({
        saleId: "sale-1",
        trackingNumber: "1Z999AA10123456784",
        isSharedWithPackers: "false",
        pdf: "%PDF",
    });
});

test("choosing another sale keeps the input", async () => {
    const { attachLabel } = await openForm();
    await pressButton(/Choose a PDF/);
    await pressButton("Let packers open it", "switch");

    await pressButton(/Prismatic Evolutions ETB/);
    await pressButton(/Kobe 6 Protro/);
    await screen.findByText("Kobe 6 Protro");
    await pressButton("Attach label");

    expect(getSentFields(attachLabel)).toMatchObject({
        saleId: "sale-2",
        isSharedWithPackers: "true",
    });
});

test("the PDF is required", async () => {
    await openForm();

    await pressButton("Attach label");

    expect(screen.getByText("Choose the label’s PDF.")).toBeOnTheScreen();
});

test("a PDF over 10 MB is refused as soon as it is chosen", async () => {
    const { pickPdf } = await openForm();
    pickPdf.mockResolvedValue({
        name: "scan.pdf",
        size: 10 * 1024 * 1024 + 1,
        formPart: "%PDF",
    });

    await pressButton(/Choose a PDF/);

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
});

test("canceling the picker keeps the chosen PDF", async () => {
    const { pickPdf } = await openForm();
    await pressButton(/Choose a PDF/);
    pickPdf.mockResolvedValue(null);

    await pressButton(/ebay-label.pdf/);

    expect(screen.getByText("ebay-label.pdf")).toBeOnTheScreen();
});

test("the server's refusal of the file appears beside it", async () => {
    const { attachLabel } = await openForm();
    attachLabel.mockRejectedValue(
        new HttpError(400, { fields: { pdf: "That PDF needs a password." } }),
    );
    await pressButton(/Choose a PDF/);

    await pressButton("Attach label");

    expect(screen.getByRole("alert")).toHaveTextContent(
        "That PDF needs a password.",
    );
});
