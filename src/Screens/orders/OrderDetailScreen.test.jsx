import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { buildLot } from "../../../test/factories/inventory";
import {
    buildOrderRows,
    buildSourceEmail,
} from "../../../test/factories/orders";
import { buildPackage } from "../../../test/factories/packages";
import { buildPlace } from "../../../test/factories/places";
import { buildSale } from "../../../test/factories/sales";
import { pressButton, renderApp } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

const LOT = buildLot({ orderItemId: "order-1-item-1" });

function openOrder(fields = {}, otherRows = {}) {
    return renderApp({
        rows: { ...buildOrderRows([fields]), ...otherRows },
        route: "OrderDetail",
        params: { orderId: "order-1" },
    });
}

async function listChangedFields(database) {
    return (await listMutations(database)).map(
        mutation => mutation.changedFields,
    );
}

test("it shows the place and every email's subject", async () => {
    const sourceEmails = [
        buildSourceEmail(),
        buildSourceEmail({ id: "email-2", subject: "It shipped" }),
    ];
    await openOrder({}, { places: [buildPlace()], sourceEmails });

    expect(screen.getByText("Ships to Home")).toBeOnTheScreen();
    expect(
        screen.getAllByText(/Thanks for your order|It shipped/),
    ).toHaveLength(2);
});

test("the privacy eye hides amounts, addresses and accounts", async () => {
    await openOrder(
        {},
        { sourceEmails: [buildSourceEmail({ subject: "You paid $130.63" })] },
    );

    await pressButton("Hide private details");

    expect(screen.queryAllByText(/\$|Alder|example\.com/)).toEqual([]);
});

test("unknown amounts are not shown as zero", async () => {
    await openOrder({
        total: null,
        tax: null,
        shipping: null,
        items: [{ unitPrice: null }],
    });

    expect(screen.getByText("Total unknown")).toBeOnTheScreen();
    expect(screen.queryAllByText(/\$/)).toEqual([]);
});

test("pressing the order number copies it", async () => {
    const { services } = await openOrder();

    await pressButton(/#102003418827/);

    expect(services.clipboard.writeText).toHaveBeenCalledWith("102003418827");
});

async function openOrderWithPackage() {
    await openOrder(
        {},
        {
            packages: [
                buildPackage({ orderIds: ["order-1"], eta: "2026-11-19" }),
            ],
        },
    );
}

test("a package gives the due day", async () => {
    await openOrderWithPackage();

    expect(screen.getByText("Due today")).toBeOnTheScreen();
});

test("a package opens its detail", async () => {
    await openOrderWithPackage();

    await pressButton(/Package 1 of 1/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: "PackageDetail",
        params: { packageId: "package-1" },
    });
});

test("an order without a package offers to add one", async () => {
    await openOrder();

    await pressButton(/Add a tracking number/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: "PackageForm",
        params: { orderId: "order-1" },
    });
});

test.each(["Mark canceled", "Delete order"])(
    "%j warns about sold items",
    async label => {
        await openOrder({}, { inventoryItems: [LOT], sales: [buildSale()] });

        await pressButton(label);

        expect(
            screen.getByText("You’ve sold or returned items from this order"),
        ).toBeOnTheScreen();
    },
);

test("choosing Canceled in the form warns about sold items", async () => {
    await openOrder({}, { inventoryItems: [LOT], sales: [buildSale()] });
    await pressButton("Edit order");

    await pressButton("Canceled", "radio");

    expect(await screen.findByText(/sold or returned items/)).toBeOnTheScreen();
});

test("undoing a cancellation returns a shipped order to shipped", async () => {
    const { database } = await openOrder({
        status: "canceled",
        shippedAt: "2026-11-17T15:00:00Z",
    });

    await pressButton("Undo cancel");

    expect(await listChangedFields(database)).toEqual([{ status: "shipped" }]);
});

test("a line shows its canceled units", async () => {
    await openOrder({ items: [{ canceledQuantity: 1 }] });

    expect(screen.getByText("1 of 2 canceled")).toBeOnTheScreen();
});

test("a canceled line can be restored", async () => {
    const { database } = await openOrder({ items: [{ canceledQuantity: 1 }] });

    await pressButton("Undo cancel of Prismatic Evolutions ETB");

    expect(await listChangedFields(database)).toEqual([
        { canceledQuantity: 0 },
    ]);
});

test("marking delivered can be undone", async () => {
    const { database } = await openOrder();

    await pressButton("Mark delivered");
    await pressButton("Undo");

    expect(await listChangedFields(database)).toEqual([
        { status: "delivered" },
        { status: "confirmed" },
    ]);
});

test("the review banner gives its reason until the user confirms the order", async () => {
    await openOrder({ needsReview: true, reviewReason: "Check the amounts." });
    expect(screen.getByText("Check the amounts.")).toBeOnTheScreen();

    await pressButton("Looks right");

    expect(screen.queryByText("Check the amounts.")).toBeNull();
});

test("personal can be turned on and off", async () => {
    const { database } = await openOrder();

    await pressButton("Personal order", "switch");
    await pressButton("Mark personal");
    await pressButton("Personal order", "switch");

    expect(await listChangedFields(database)).toEqual([
        { isPersonal: true },
        { isPersonal: false },
    ]);
});

test("the rule for a retailer can be turned on and off", async () => {
    const { database } = await openOrder({ isPersonal: true });

    await pressButton("Always for Target", "switch");
    await pressButton("Always for Target", "switch");

    expect(await listMutations(database)).toMatchObject([
        {
            entity: "retailerRules",
            action: "create",
            changedFields: { retailer: "Target" },
        },
        { entity: "retailerRules", action: "delete" },
    ]);
});

test("only an item without a lot can be added to inventory, once", async () => {
    const { database } = await openOrder(
        { items: [{}, { title: "151 Bundle" }] },
        { inventoryItems: [LOT] },
    );

    await pressButton("Add to inventory");
    await pressButton("Add 151 Bundle");

    expect(screen.queryAllByText("Add")).toEqual([]);
    expect(await listChangedFields(database)).toMatchObject([
        { orderItemId: "order-1-item-2", status: "incoming" },
    ]);
});

test.each([
    [[{}], /In inventory/, "ProductDetail"],
    [[], "Add items", "OrderForm"],
])(
    "with items %j, %s in the inventory sheet opens %s",
    async (items, label, expectedRoute) => {
        await openOrder({ items }, { inventoryItems: [LOT] });

        await pressButton("Add to inventory");
        await pressButton(label);

        expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
    },
);

test("a confirmed deletion leaves the screen", async () => {
    const { database } = await openOrder();

    await pressButton("Delete order");
    await pressButton("Delete");

    expect(await listMutations(database)).toMatchObject([
        { entityId: "order-1", action: "delete" },
    ]);
    expect(navigationRef.getCurrentRoute().name).toBe("Home");
});
