function describeOrderDetail(name, condition, prepare) {
    return {
        name,
        route: "OrderDetail",
        paramsQuery: `SELECT id AS orderId FROM orders WHERE ${condition} ORDER BY orderedAt DESC`,
        prepare,
    };
}

const IS_SHIPPED = "status = 'shipped' AND retailer = 'Target'";
const HAS_CANCELED_LINE =
    "status != 'canceled' AND id IN (SELECT orderId FROM orderItems WHERE canceledQuantity > 0)";

async function selectTwoOrders(phone) {
    await phone.pressButton("Select orders");
    await phone.page.getByRole("checkbox").nth(0).click();
    await phone.page.getByRole("checkbox").nth(1).click();
}

async function expandDrop(phone) {
    await phone
        .getButton(/Prismatic Evolutions ETB.*placed/)
        .first()
        .click();
    await phone.getText("By account").waitFor();
}

export const orderScreens = [
    { name: "orders", route: "Orders", hasQuery: true, hasEmptyState: true },
    {
        name: "orders-no-match",
        route: "Orders",
        prepare: phone => phone.fillField("Search orders", "steam deck"),
    },
    {
        name: "orders-months",
        route: "Orders",
        prepare: phone => phone.pressButton(/^Month/),
    },
    { name: "orders-selection", route: "Orders", prepare: selectTwoOrders },
    { ...describeOrderDetail("order-detail", IS_SHIPPED), hasQuery: true },
    describeOrderDetail("order-canceled", "status = 'canceled'"),
    describeOrderDetail("order-partly-canceled", HAS_CANCELED_LINE),
    describeOrderDetail("order-to-review", "needsReview"),
    describeOrderDetail("order-personal", "isPersonal", phone =>
        phone.getText(/^Always for/).scrollIntoViewIfNeeded(),
    ),
    describeOrderDetail("order-inventory", IS_SHIPPED, phone =>
        phone.pressButton("Add to inventory"),
    ),
    describeOrderDetail("order-cancellation", IS_SHIPPED, phone =>
        phone.pressButton("Mark canceled"),
    ),
    describeOrderDetail("order-edit", IS_SHIPPED, phone =>
        phone.pressButton("Edit order"),
    ),
    { name: "order-form", route: "OrderForm" },
    { name: "review", route: "Review", hasQuery: true, hasEmptyState: true },
    { name: "drops", route: "Drops", hasQuery: true, hasEmptyState: true },
    { name: "drop-details", route: "Drops", prepare: expandDrop },
    {
        name: "drop-orders",
        finalRoute: "OrderList",
        route: "Drops",
        async prepare(phone) {
            await expandDrop(phone);
            await phone.pressButton(/^\d+ Placed/);
        },
    },
    {
        name: "drop-card",
        route: "DropCard",
        paramsQuery: "SELECT id AS dropId FROM drops ORDER BY placedCount DESC",
    },
];
