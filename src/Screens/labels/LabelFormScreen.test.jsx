import { act, fireEvent, screen } from "@testing-library/react-native";

import {
    buildLabel,
    buildPdfBuffer,
    buildRate,
} from "../../../test/factories/labels";
import { buildPlace } from "../../../test/factories/places";
import { buildSale } from "../../../test/factories/sales";
import { buildPage } from "../../../test/factories/session";
import { HttpError } from "../../../test/http";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { useSyncStore } from "../../stores/syncStore";

const SALE = buildSale({
    buyerName: "Dana Whitlock",
    buyerStreet: "92 Juniper Ct",
    buyerCity: "Portland",
    buyerState: "OR",
    buyerPostalCode: "97211",
});
const RATES = [
    buildRate(),
    buildRate({
        token: "token-2",
        carrier: "UPS",
        service: "Ground",
        cost: "14.86",
    }),
];
const LABEL = buildLabel({ cost: "11.20" });

function applySaleEdit({ body }) {
    const row = {
        ...SALE,
        price: "30.00",
        fees: "4.00",
        shippingCost: "5.00",
        ...body.mutations[0].changedFields,
    };
    return { results: [{ status: "applied", row }] };
}

async function openForm(rows) {
    const listRates = jest.fn(() => RATES);
    const pullPage = jest.fn(() => buildPage());
    const buyLabel = jest.fn(() => {
        pullPage.mockReturnValueOnce(
            buildPage({
                changes: { labels: [LABEL] },
                deletions: { labels: [] },
            }),
        );
        return LABEL;
    });
    await renderApp({
        rows: { sales: [SALE], places: [buildPlace()], ...rows },
        route: "LabelForm",
        params: { saleId: SALE.id },
        handlers: {
            "GET /sync": pullPage,
            "POST /sync": applySaleEdit,
            "POST /labels/rates": listRates,
            "POST /labels/buy": buyLabel,
            "GET /labels/label-1/pdf": buildPdfBuffer,
        },
    });
    return { listRates, buyLabel };
}

async function fillParcel() {
    await fillField("Weight", "3,5");
    await fillField("Box size", "12x9x8");
}

const listSentTokens = buyLabel =>
    buyLabel.mock.calls.map(([{ body }]) => body.rateToken);

test("rates are requested for the chosen place and the typed parcel", async () => {
    const { listRates } = await openForm({
        places: [buildPlace(), buildPlace({ id: "place-2", label: "Storage" })],
    });
    await pressButton(/From Home/);
    await pressButton(/Storage/, "radio");

    await fillParcel();

    await screen.findByText("Cheapest");
    expect(listRates.mock.lastCall[0].body).toMatchObject({
        placeId: "place-2",
        parcel: {
            weightPounds: 3.5,
            lengthInches: 12,
            widthInches: 9,
            heightInches: 8,
        },
    });
});

test("rates wait for the buyer's full address", async () => {
    const { listRates } = await openForm({
        sales: [{ ...SALE, buyerStreet: "" }],
    });
    await fillParcel();

    await pressButton(/Add the buyer’s address/);
    await fillField("Street", "7 Elm St");
    await pressButton("Save address");

    await screen.findByText("Cheapest");
    expect(
        listRates.mock.calls.map(([{ body }]) => body.recipient.street),
    ).toEqual(["7 Elm St"]);
});

test("a team without a place is led to add one", async () => {
    await openForm({ places: [] });

    await pressButton(/Add a place to ship from/);

    expect(
        screen.getByRole("button", { name: "Save place" }),
    ).toBeOnTheScreen();
});

test("buying the chosen rate opens its PDF", async () => {
    const { buyLabel } = await openForm();
    await fillParcel();
    await pressButton(/UPS Ground/, "radio");

    await pressButton("Buy label for $14.86");

    expect(await screen.findByTestId("pdf")).toBeOnTheScreen();
    expect(listSentTokens(buyLabel)).toEqual(["token-2"]);
});

test("a rate for an earlier weight cannot be bought", async () => {
    await openForm();
    await fillParcel();
    await screen.findByText("Cheapest");

    await act(async () =>
        fireEvent.changeText(screen.getByLabelText("Weight"), "35"),
    );

    expect(screen.getByRole("button", { name: "Buy label" })).toBeDisabled();
});

test("Retry after a timeout sends the same token", async () => {
    const { buyLabel } = await openForm();
    buyLabel.mockRejectedValueOnce({ code: "ECONNABORTED" });
    await fillParcel();
    await pressButton("Buy label for $11.20");

    await pressButton("Retry");

    expect(listSentTokens(buyLabel)).toEqual(["token-1", "token-1"]);
});

test("a refusal shows its reason until another rate is chosen", async () => {
    const message = "USPS can’t find that address.";
    const { buyLabel } = await openForm();
    buyLabel.mockRejectedValueOnce(
        new HttpError(400, { code: "label_refused", message }),
    );
    await fillParcel();

    await pressButton("Buy label for $11.20");
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton(/UPS Ground/, "radio");
    expect(screen.queryByText(message)).toBeNull();
});

test("failed rates can be loaded again", async () => {
    const { listRates } = await openForm();
    listRates.mockRejectedValueOnce(new HttpError(503));
    await fillParcel();

    await pressButton("Retry");

    expect(await screen.findByText("Cheapest")).toBeOnTheScreen();
});

test("offline, the form says that it needs a connection", async () => {
    await openForm();

    act(() => useSyncStore.setState({ isConnected: false }));

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
});

test("a sale that has a label leads to it", async () => {
    await openForm({ labels: [buildLabel()] });

    await pressButton("Open");

    expect(await screen.findByTestId("pdf")).toBeOnTheScreen();
});

test("the form leads to attaching", async () => {
    await openForm();

    await pressButton("Attach a label instead");

    expect(await screen.findByText("Choose a PDF")).toBeOnTheScreen();
});
