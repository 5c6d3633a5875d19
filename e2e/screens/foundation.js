import { createEmailAddress } from "../support/server";

async function requestCode(phone) {
    await phone.fillField("Email", createEmailAddress());
    await phone.pressButton("Email me a code");
    await phone.getText("Check your email").waitFor();
}

const REJECTED_MUTATION = {
    id: "mutation-1",
    entity: "orders",
    action: "create",
    changedFields: {
        retailer: "Target",
        orderNumber: "102003418827",
        total: "192.20",
        shipToText: "418 Alder Row, Columbus, OH 43215",
    },
    error: { message: "You already have this order." },
};

async function storeRejectedMutation(phone) {
    const { id, entity, action, changedFields, error } = REJECTED_MUTATION;
    await phone.signIn();
    await phone.callPreview(
        "executeSql",
        `INSERT INTO mutations (id, entity, entityId, action, changedFields, localFields, error)
        VALUES ('${id}', '${entity}', 'order-1', '${action}',
            '${JSON.stringify(changedFields)}', '{}', '${JSON.stringify(error)}')`,
    );
    await phone.callPreview("openRoute", { name: "RejectedEdits" });
    await phone.getText(error.message).waitFor();
}

export const foundationScreens = [
    {
        name: "rejected-edits",
        role: null,
        prepare: storeRejectedMutation,
        hasQuery: true,
    },
    { name: "rejected-edits-empty", route: "RejectedEdits" },
    {
        name: "rejected-edit-form",
        route: "RejectedEditForm",
        params: { rejectedMutation: REJECTED_MUTATION },
    },
    { name: "sign-in", role: null },
    { name: "code-entry", role: null, prepare: requestCode },
    { name: "onboarding", route: "Onboarding" },
    { name: "dashboard", route: "Home", hasQuery: true, hasEmptyState: true },
    {
        name: "drawer",
        route: "Home",
        prepare: phone => phone.pressButton("Open menu"),
    },
    { name: "places", route: "Places", hasQuery: true, hasEmptyState: true },
    { name: "place-form", route: "PlaceForm" },
    {
        name: "place-deletion",
        route: "Places",
        async prepare(phone) {
            await phone.pressButton(/^Home/);
            await phone.pressButton("Delete place");
        },
    },
];
