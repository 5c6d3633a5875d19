export const TRAINER_BOX = {
    title: "Prismatic Evolutions ETB",
    quantity: 2,
    unitPrice: "59.99",
};
export const BOOSTER_BUNDLE = {
    title: "151 Booster Bundle",
    quantity: 1,
    unitPrice: "28.99",
};

/** A FakeEmail whose total is $130.63. */
export const CONFIRMATION = {
    kind: "order",
    orderNumber: "102003418827",
    items: [TRAINER_BOX],
    tax: "10.65",
};

/** Returns a later FakeEmail about the order of CONFIRMATION. */
export function buildOrderUpdate(kind, fields) {
    return { kind, orderNumber: CONFIRMATION.orderNumber, ...fields };
}

/** Signs in to a new team, links an inbox that holds `emails`, and returns the account. */
export async function signInWithMail(phone, emails) {
    const account = await phone.signIn();
    for (const email of emails) {
        await account.deliverEmail(email, { scan: false });
    }
    await account.linkInbox();
    return account;
}

/** Opens the order of CONFIRMATION. */
export async function openOrder(phone) {
    await phone.openTab("Orders");
    await phone.pressButton(/…8827/);
}

export function getStatusChip(phone, name) {
    return phone.page.getByRole("radio", { name, exact: true });
}
