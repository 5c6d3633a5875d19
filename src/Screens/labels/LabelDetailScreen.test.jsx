import { fireEvent, screen } from "@testing-library/react-native";

import { buildLabel, buildPdfBuffer } from "../../../test/factories/labels";
import { buildSale } from "../../../test/factories/sales";
import { HttpError } from "../../../test/http";
import { pressButton, renderApp } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

function openLabel(handlers) {
    return renderApp({
        rows: {
            sales: [buildSale()],
            labels: [
                buildLabel({ source: "attached", service: "", cost: null }),
            ],
        },
        route: "LabelDetail",
        params: { labelId: "label-1" },
        handlers: { "GET /labels/label-1/pdf": buildPdfBuffer, ...handlers },
    });
}

test("the privacy eye hides the PDF", async () => {
    await openLabel();
    await screen.findByTestId("pdf");

    await pressButton("Hide private details");

    expect(screen.queryByTestId("pdf")).toBeNull();
});

test("a failed download can be repeated", async () => {
    const downloadPdf = jest
        .fn(buildPdfBuffer)
        .mockRejectedValueOnce(new HttpError(500));
    await openLabel({ "GET /labels/label-1/pdf": downloadPdf });

    await pressButton("Try again");

    expect(await screen.findByTestId("pdf")).toBeOnTheScreen();
});

test("a refused download says that the label is unavailable", async () => {
    await openLabel({
        "GET /labels/label-1/pdf": () => Promise.reject(new HttpError(404)),
    });

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});

test("a PDF that the viewer cannot draw can still be printed", async () => {
    await openLabel();

    fireEvent(await screen.findByTestId("pdf"), "error");

    expect(screen.getByText("No preview for this PDF")).toBeOnTheScreen();
    expect(
        screen.getByRole("button", { name: "Print or share" }),
    ).toBeEnabled();
});

test("the switch withdraws the label from packers", async () => {
    const setSharing = jest.fn();
    await openLabel({ "PUT /labels/label-1/sharing": setSharing });

    await pressButton("Let packers open it", "switch");

    expect(setSharing.mock.lastCall[0].body).toEqual({
        isSharedWithPackers: false,
    });
});

test("removal asks first", async () => {
    const removeLabel = jest.fn();
    await openLabel({ "DELETE /labels/label-1": removeLabel });

    await pressButton("Remove label");
    expect(removeLabel).not.toHaveBeenCalled();

    await pressButton("Remove");
    expect(removeLabel).toHaveBeenCalledTimes(1);
});

test.each([
    [
        /Prismatic Evolutions ETB/,
        { name: "SaleDetail", params: { saleId: "sale-1" } },
    ],
    [/USPS/, { name: "PackageDetail", params: { packageId: "package-1" } }],
])("the row %s opens its record", async (name, expectedRoute) => {
    await openLabel();

    await pressButton(name);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});
