import {
    createSaleToShip,
    createSenderPlace,
    fillParcel,
} from "../support/labels";
import { joinTeam } from "../support/teams";

const UNLABELED_SALE_QUERY = `SELECT id AS saleId FROM sales
    WHERE shipState = 'to_pack' AND id NOT IN (SELECT saleId FROM labels)`;
const LONG_TITLE =
    "Pokémon Trading Card Game: Scarlet & Violet Prismatic Evolutions Pokémon Center Exclusive Elite Trainer Box, 11 Boosters";
const packerHome = { role: "packer", route: "PackerHome" };
const packerScanner = { role: "packer", route: "Scanner" };

async function scanCode(phone, code) {
    await phone.callPreview("showBarcode", code);
    await phone.getText(/^Sales? found/).waitFor();
}

async function showRefusal(phone) {
    const owner = await phone.signIn({ plan: "basic" });
    await createSenderPlace(owner);
    const saleId = await createSaleToShip(owner, {
        title: LONG_TITLE,
        buyerStreet: "PO Box 12",
    });
    await phone.callPreview("openRoute", {
        name: "LabelForm",
        params: { saleId },
    });
    await fillParcel(phone);
    await phone.page.getByRole("radio", { name: /^UPS/ }).click();
    await phone.pressButton(/^Buy label for/);
    await phone.getText("No label was bought").waitFor();
}

async function showRejectedEdit(phone) {
    const { owner } = await joinTeam(phone, "packer");
    await createSaleToShip(owner, { title: LONG_TITLE });
    await phone.getButton("Mark packed").waitFor();
    await phone.setControls({ isOffline: true });
    await phone.pressButton("Mark packed");
    await phone.getButton("Mark shipped").waitFor();
    await phone.callPreview(
        "executeSql",
        `UPDATE mutations SET changedFields = '{"shipState": "boxed"}'`,
    );
    await phone.setControls({ isOffline: false });
    await phone.getButton("Discard").waitFor();
}

export const labelScreens = [
    {
        name: "labels-list",
        route: "Labels",
        hasQuery: true,
        hasEmptyState: true,
    },
    {
        name: "labels-sale-choice",
        route: "LabelSale",
        hasQuery: true,
        hasEmptyState: true,
    },
    {
        name: "labels-form-blank",
        route: "LabelForm",
        paramsQuery: UNLABELED_SALE_QUERY,
    },
    {
        name: "labels-rates",
        route: "LabelForm",
        paramsQuery: UNLABELED_SALE_QUERY,
        prepare: fillParcel,
    },
    { name: "labels-refusal", role: null, prepare: showRefusal },
    {
        name: "labels-recipient",
        route: "LabelRecipient",
        paramsQuery: UNLABELED_SALE_QUERY,
    },
    {
        name: "labels-attach",
        route: "AttachLabel",
        paramsQuery: UNLABELED_SALE_QUERY,
    },
    ...["bought", "attached"].map(source => ({
        name: `labels-detail-${source}`,
        route: "LabelDetail",
        paramsQuery: `SELECT id AS labelId FROM labels WHERE source = '${source}'`,
        hasQuery: true,
    })),
    { name: "packer-home", ...packerHome, hasQuery: true },
    {
        name: "packer-home-empty",
        role: null,
        prepare: phone => joinTeam(phone, "packer"),
    },
    { name: "packer-rejected-edit", role: null, prepare: showRejectedEdit },
    {
        name: "packer-label",
        ...packerHome,
        prepare: phone => phone.getButton("Open label").first().click(),
    },
    {
        name: "packer-scanned-item",
        ...packerScanner,
        prepare: phone => scanCode(phone, "012345678912"),
    },
    {
        name: "packer-scanned-label",
        ...packerScanner,
        async prepare(phone) {
            const [{ trackingNumber }] = await phone.callPreview(
                "executeSql",
                "SELECT trackingNumber FROM labels JOIN sales ON sales.id = saleId WHERE shipState = 'packed'",
            );
            await scanCode(phone, trackingNumber);
        },
    },
];
